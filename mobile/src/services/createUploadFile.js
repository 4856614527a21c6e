/** Returns the `FormData` value for a local file. React Native streams the file from its `uri`. */
const createUploadFile = async ({ uri, name, type }) => ({ uri, name, type });

export default createUploadFile;
