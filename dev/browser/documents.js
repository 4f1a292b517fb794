import { getDeviceSetting } from '../deviceSettings';

/** Opens the document in a new tab, from which the browser can print it to a PDF. */
export const documents = {
  async sharePdf({ html }) {
    if (!getDeviceSetting('canPrint', true)) throw new Error('zumrudDevice.canPrint is false');
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
};
