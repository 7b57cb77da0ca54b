import type { PDFPageProxy } from 'pdfjs-dist';
import { readBlob } from './fileStore';

const RENDER_SCALE = 1.5;

export interface PageImage {
  url: string;
  aspectRatio: number;
}

async function renderPage(page: PDFPageProxy): Promise<PageImage> {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvasContext: canvas.getContext('2d')!, viewport })
    .promise;
  const image = await new Promise<Blob | null>(resolve =>
    canvas.toBlob(resolve),
  );
  return {
    url: URL.createObjectURL(image!),
    aspectRatio: viewport.width / viewport.height,
  };
}

export async function renderPdf(uri: string): Promise<PageImage[]> {
  const { getDocument } = await import('pdfjs-dist/webpack.mjs');
  const data = await (await readBlob(uri)).arrayBuffer();
  const pdf = await getDocument({ data }).promise;
  const pages: PageImage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    pages.push(await renderPage(await pdf.getPage(pageNumber)));
  }
  await pdf.destroy();
  return pages;
}
