type FormValue = string | number | boolean | UploadFile | null | undefined;

/** Spread these into a generated call that sends files. */
export const UPLOAD_OPTIONS = {
  bodySerializer: serializeFormData,
  // Android's timeout covers the whole upload, which is slow on one bar of signal.
  timeout: 90_000,
};

// The generated serializer would turn React Native's `{uri, name, type}` file part into JSON.
function serializeFormData(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(
    body as Record<string, FormValue>,
  )) {
    if (value !== null && value !== undefined) {
      formData.append(name, typeof value === 'object' ? value : String(value));
    }
  }
  return formData;
}
