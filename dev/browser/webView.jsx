export const webView = {};
