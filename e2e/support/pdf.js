const A4_SIZE_POINTS = { width: 595, height: 842 };
const SIZE_TOLERANCE_POINTS = 2;

/** Prints `page` as the system's print service would, and saves it to `path`. */
export async function printPageToPdf(page, path) {
  await page.evaluate(() => document.fonts.ready);
  const pdf = await page.pdf({
    path,
    format: 'A4',
    preferCSSPageSize: true,
    printBackground: true,
  });
  const text = await page.locator('body').innerText();
  const imageCount = await page.evaluate(
    () => [...document.images].filter(image => image.naturalWidth > 0).length,
  );

  const source = pdf.toString('latin1');
  const [, width, height] = source.match(/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/);
  return {
    path,
    text,
    imageCount,
    pageCount: source.match(/\/Type \/Page\b/g).length,
    isA4:
      Math.abs(width - A4_SIZE_POINTS.width) < SIZE_TOLERANCE_POINTS &&
      Math.abs(height - A4_SIZE_POINTS.height) < SIZE_TOLERANCE_POINTS,
  };
}

export async function renderHtmlToPdf(browser, html, path) {
  const page = await browser.newPage();
  await page.setContent(html);
  const result = await printPageToPdf(page, path);
  await page.close();
  return result;
}
