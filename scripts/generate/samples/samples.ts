import * as home from './content/home';
import * as languages from './content/languages';
import * as money from './content/money';
import * as travel from './content/travel';
import * as work from './content/work';

type Content = string | Uint8Array | Promise<Uint8Array>;

const WHATSAPP = 'Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Documents';
const TELEGRAM = 'Download/Telegram';

/** Each file's path, the day in 2026 on which it was saved, and its content. */
const files = (): [path: string, day: string, content: Content][] => [
  [`${WHATSAPP}/DOC-20260312-WA0007.pdf`, '03-12', home.insurancePolicy()],
  [`${WHATSAPP}/DOC-20260126-WA0002.pdf`, '01-26', home.lease()],
  [`${WHATSAPP}/DOC-20260415-WA0011.doc`, '04-15', home.residentsMinutes()],
  [`${WHATSAPP}/DOC-20260727-WA0004.xlsx`, '07-27', money.tripCosts()],
  [`${WHATSAPP}/DOC-20261029-WA0015.docx`, '10-29', languages.hindiInvitation()],
  [`${WHATSAPP}/DOC-20261105-WA0001.pdf`, '11-05', home.schoolTrip()],
  [`${WHATSAPP}/Lentil soup.docx`, '02-17', home.recipe()],
  [`${WHATSAPP}/Sent/DOC-20260603-WA0009.pdf`, '06-03', travel.flightTicket()],
  [`${TELEGRAM}/4_5917203348812.pptx`, '05-20', work.lecture()],
  [`${TELEGRAM}/دورة اللغة العربية.docx`, '09-02', languages.arabicNotice()],
  [`${TELEGRAM}/Сирники.txt`, '08-09', languages.UKRAINIAN_RECIPE],
  [`${TELEGRAM}/报价单.xlsx`, '06-24', languages.chineseQuote()],
  ['Bluetooth/Fire safety induction.ppt', '01-14', work.fireSafety()],
  ['Bluetooth/Price list.xls', '10-03', money.priceList()],
  ['Download/e20927ce.pdf', '12-14', money.energyBill('September to November', 948)],
  ['Download/7f3b9a41-c2d8-4e65-b0a7-19d4c6e8f352.pdf', '09-17', home.bloodTest()],
  ['Download/document.pdf', '06-05', travel.hotelBooking()],
  ['Download/eTicket QX7K2M.pdf', '06-02', travel.flightTicket()],
  ['Download/eTicket QX7K2M (1).pdf', '07-17', travel.flightTicket()],
  ['Download/WR55307718.pdf', '08-25', travel.trainTicket()],
  ['Download/Ticket.pdf', '12-05', travel.SIGN_IN_PAGE],
  // The same name from the bank, but another month: not a duplicate.
  ['Download/Statement.pdf', '11-02', money.statement(10, 1834.62)],
  ['Download/Statement (1).pdf', '12-02', money.statement(11, 2060.78)],
  ['Download/Card statement (password 0917).pdf', '10-21', money.cardStatement('0917')],
  ['Download/export_20261001.xls', '10-01', money.transactionExport()],
  ['Download/Invoice KC-2026-08841.pdf', '05-09', money.invoice()],
  ['Download/WM-840_EN_v3.pdf', '05-12', home.washerGuide()],
  ['Documents/Flat/Lease agreement.pdf', '01-28', home.lease()],
  ['Documents/Flat/Boiler letter.doc', '11-23', home.repairLetter()],
  ['Documents/Flat/Electricity spring.pdf', '06-12', money.energyBill('March to May', 872)],
  ['Documents/Flat/Notes.txt', '12-01', home.NOTES],
  ['Documents/Payslips/Payslip 2026-09.pdf', '09-28', money.payslip(9)],
  ['Documents/Payslips/Payslip 2026-10.pdf', '10-28', money.payslip(10)],
  ['Documents/Payslips/Payslip 2026-11.pdf', '11-28', money.payslip(11)],
  ['Documents/Work/Q3 review.pptx', '12-08', work.quarterlyReview()],
  ['Documents/Work/Document1.docx', '10-06', work.meetingNotes()],
  ['Documents/Work/Book1.xlsx', '11-19', work.rota()],
  ['Documents/Résumé.docx', '12-10', work.resume()],
  ['Documents/Cover letter.docx', '04-22', work.coverLetter()],
  ['Documents/Household budget.xlsx', '12-12', money.budget()],
  ['Documents/Packing list.txt', '07-15', travel.PACKING_LIST],
  ['Documents/Scan_20260604.pdf', '06-04', home.vaccinationScan()],
];

export const makeSamples = () =>
  Promise.all(
    files().map(async ([path, day, content]) => ({
      path,
      modifiedAt: Date.parse(`2026-${day}T11:30Z`),
      bytes: Buffer.from(await content),
    })),
  );
