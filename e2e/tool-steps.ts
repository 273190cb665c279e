import { button, openApp, row } from './app';

export const FAKE_CAMERA = {
  launchOptions: ({ launchOptions }, provide) =>
    provide({ ...launchOptions, args: [...launchOptions.args, '--use-fake-device-for-media-stream'] }),
};

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export async function openTool(page, title, files = {}) {
  await openApp(page, files);
  await button(page, 'Tools').click();
  await button(page, title).click();
}

export async function choosePdf(page, name) {
  await button(page, 'Choose a PDF').click();
  await row(page.getByRole('dialog'), name).click();
}

export async function pickImages(page, buttonName, images) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  const files = Object.entries(images).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: `image/${name.split('.')[1]}`,
  }));
  await (await chooser).setFiles(files);
}

/** Makes the next writes to storage wait for `resumeWrites`, which fails them if its outcome is 'full'. */
export const holdWrites = (page) =>
  page.evaluate(() => {
    const { prototype } = FileSystemFileHandle;
    const { createWritable } = prototype;
    const resumed = Promise.withResolvers();
    let isFull = false;
    window.resumeWrites = (outcome) => {
      isFull = outcome === 'full';
      resumed.resolve();
    };
    prototype.createWritable = async function (...options) {
      window.isWriteHeld = true;
      await resumed.promise;
      if (isFull) throw new DOMException('Full', 'QuotaExceededError');
      return createWritable.apply(this, options);
    };
  });
export const resumeWrites = (page, outcome) => page.evaluate((given) => window.resumeWrites(given), outcome);
export const writeIsHeld = (page) => page.waitForFunction(() => window.isWriteHeld);
