function downloadFile({ name, mimeType, content }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
}

async function downloadHtml({ name, html }) {
  downloadFile({ name: `${name}.html`, mimeType: 'text/html', content: html });
}

/** Returns stand-ins for the device adapters that a browser lacks. A PDF becomes a download of its HTML. */
export function createBrowserAdapters() {
  return {
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    createFormFile: async ({ uri, name, mimeType }) =>
      new File([await (await fetch(uri)).blob()], name, { type: mimeType }),
    deleteLocalFile: async (uri) => URL.revokeObjectURL(uri),
    hasScreenLock: async () => false,
    protectAppSwitcher: async () => {},
    shareFile: async (file) => downloadFile(file),
    sharePdf: downloadHtml,
    printPdf: downloadHtml,
    deleteExports: async () => {},
  };
}
