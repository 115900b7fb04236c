/** React Native's `FormData` takes a file part, which the DOM's types do not describe. */
interface FormData {
  append(name: string, value: string | UploadFile): void;
}
