import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import Big from 'big.js';
import { randomInt } from 'crypto';
import { format, parseISO } from 'date-fns';
import { readFileSync } from 'fs';
import path from 'path';
import { projectDirectory } from './environment';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const FONT_SIZE = 11;
const LEFT_MARGIN = 50;
const RIGHT_MARGIN = 545;
const ROW_HEIGHT = 22;

/** Reads a file in dev/samples. The app and the server detect its type from its bytes. */
export function readSample(name: string): TestFile {
  const buffer = readFileSync(path.join(projectDirectory, 'dev/samples', name));
  return { name, mimeType: 'application/octet-stream', buffer };
}

/** Returns a PDF with a title, then one row for each pair of left and right texts. */
export async function createPdf(
  name: string,
  title: string,
  rows: string[][],
): Promise<TestFile> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const titleFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage();
  page.drawText(title, { x: LEFT_MARGIN, y: 780, size: 18, font: titleFont });
  rows.forEach(([leftText = '', rightText = ''], rowIndex) => {
    const style = { y: 755 - rowIndex * ROW_HEIGHT, size: FONT_SIZE, font };
    const rightTextWidth = font.widthOfTextAtSize(rightText, FONT_SIZE);
    page.drawText(leftText, { ...style, x: LEFT_MARGIN });
    page.drawText(rightText, { ...style, x: RIGHT_MARGIN - rightTextWidth });
  });
  return {
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from(await pdf.save()),
  };
}

/** Returns a one-page invoice. `subtotal` defaults to the sum of `lineItems`. */
export function createInvoicePdf({
  vendorName = 'Harbor Print Ltd',
  invoiceNumber = `INV-${randomInt(100_000, 999_999)}`,
  invoiceDate = format(new Date(), 'yyyy-MM-dd'),
  currency = 'EUR',
  lineItems = [{ description: 'Poster printing', amount: '100.00' }],
  subtotal = lineItems
    .reduce((sum, line) => sum.plus(line.amount), Big(0))
    .toFixed(2),
  taxRate = 20,
} = {}): Promise<TestFile> {
  const tax = Big(subtotal).times(taxRate).div(100).toFixed(2);
  const total = Big(subtotal).plus(tax).toFixed(2);
  return createPdf(`${invoiceNumber}.pdf`, vendorName, [
    ['14 Quay Street, Galway', 'INVOICE'],
    ['', `Invoice number: ${invoiceNumber}`],
    ['', `Invoice date: ${format(parseISO(invoiceDate), 'd MMMM yyyy')}`],
    ['Bill to'],
    ['Studio Marlow'],
    [],
    ['Description', 'Amount'],
    ...lineItems.map(line => [line.description, line.amount]),
    [],
    ['Subtotal', `${subtotal} ${currency}`],
    [`VAT ${taxRate}%`, `${tax} ${currency}`],
    ['Total', `${total} ${currency}`],
  ]);
}

/** Returns a PDF that is not an invoice. */
export function createLetterPdf(): Promise<TestFile> {
  return createPdf('letter.pdf', 'Notes from the garden', [
    [
      'The tomatoes did well this summer, although the beans suffered from the wind.',
    ],
    ['Next spring we will move them to the south wall and plant more herbs.'],
    [
      'Please water the seedlings while we are away, and help yourself to the mint.',
    ],
  ]);
}
