import type * as Phone from './print';

const FRAME_ID = 'print-frame';

export const print: typeof Phone.print = async ({ markup }) => {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: markup, hidden: true });
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
};

/** A browser makes its PDFs in the print dialog. */
export const sharePdf: typeof Phone.sharePdf = print;
