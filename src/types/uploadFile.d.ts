/** A file part of a multipart request, in the shape that React Native's `FormData` takes. */
interface UploadFile {
  readonly uri: string;
  readonly name: string;
  readonly type: string;
}
