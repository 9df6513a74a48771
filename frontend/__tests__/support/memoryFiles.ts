export function createMemoryFiles(
  documents = new Map<string, Buffer>(),
  cache = new Map<string, Buffer>(),
) {
  const findContent = filePath =>
    documents.get(filePath) ?? cache.get(filePath);
  return {
    documents,
    cache,
    getFileSize: async filePath => findContent(filePath)?.length ?? 0,
    getFileUri: async filePath =>
      findContent(filePath) ? `file:///${filePath}` : null,
    createUploadPart: async filePath =>
      findContent(filePath) ? new Blob([findContent(filePath)]) : null,
    async moveToCache(filePath) {
      if (documents.has(filePath)) {
        cache.set(filePath, documents.get(filePath));
        documents.delete(filePath);
      }
    },
    async deleteFile(filePath) {
      documents.delete(filePath);
      cache.delete(filePath);
    },
  };
}
