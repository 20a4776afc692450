// A browser prints a page at a size of its own choosing, so the web app hands over the PDF instead.
export const printFile = null;
