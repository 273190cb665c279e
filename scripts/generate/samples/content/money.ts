import { xls, xlsx } from '../writers/excel';
import { pdf } from '../writers/pdf';
import { BANK, EMPLOYER, SHOP, UTILITY } from './issuers';

const money = (amount: number) => amount.toLocaleString('en-GB', { minimumFractionDigits: 2 });
const monthName = (month: number) => new Date(2026, month - 1).toLocaleString('en-GB', { month: 'long' });

/** The day, the payee, the amount, and how much it varies from month to month. */
const PAYMENTS: [number, string, number, number?][] = [
  [1, 'Eldergate Lettings, rent', -1250.5],
  [2, 'Wexcombe council tax', -142],
  [4, 'Greenbarrow Market', -61.2, 9],
  [6, 'Voltmere Energy', -96],
  [9, 'Westmoor Rail', -23.4, 5],
  [11, 'Greenbarrow Market', -48.75, 12],
  [14, 'Tidewell Mutual AB-4471/22', -18.4],
  [16, 'Café Marigold', -7.8, 2],
  [18, 'Fernlink broadband', -29.99],
  [21, 'Greenbarrow Market', -72.1, 7],
  [23, 'Millbrook Pharmacy', -9.9, 3],
  [25, 'Transfer to savings', -500],
  [28, 'Brackenfold Logistics, salary', 2486.2],
];

const paymentsIn = (month: number) =>
  PAYMENTS.map(([day, payee, amount, spread = 0]) => ({
    day,
    payee,
    amount: amount - ((month * day) % 5) * spread * 0.37,
  }));

const pounds = (amount: number) => money(Number(amount.toFixed(2)));

export function statement(month: number, opening: number) {
  let balance = opening;
  const rows = paymentsIn(month).map(
    ({ day, payee, amount }) =>
      `${day} ${monthName(month).slice(0, 3)} | ${payee} | ${pounds(amount)} | ${pounds((balance += amount))}`,
  );
  return pdf(
    BANK,
    `# Account statement, ${monthName(month)} 2026
    Account :: Everyday Current, ending 8830
    Opening balance :: £${money(opening)}
    Closing balance :: £${pounds(balance)}
    ## Transactions
    Date | Description | Amount | Balance
    ${rows.join('\n')}
    Your arranged overdraft is £250.00. Tell us within 60 days if you do not recognise a payment.`,
  );
}

export const transactionExport = () =>
  xls({
    Transactions: `# Everyday Current, transactions
    Date | Description | Amount
    ${[7, 8, 9]
      .flatMap((month) =>
        paymentsIn(month).map(
          ({ day, payee, amount }) =>
            `2026-0${month}-${String(day).padStart(2, '0')} | ${payee} | ${amount.toFixed(2)}`,
        ),
      )
      .join('\n')}`,
  });

export const cardStatement = (password: string) =>
  pdf(
    BANK,
    `# Credit card statement
    Card :: Ending 0917
    Statement date :: 20 October 2026
    Minimum payment :: £25.00 by 14 November
    Date | Merchant | Amount
    22 Sep | Kettle & Cog Appliances | 34.00
    3 Oct | Wexcombe Cycle Works | 86.50
    12 Oct | Inkwell Books | 21.98
    Total | | 142.48`,
    { password },
  );

export const payslip = (month: number) =>
  pdf(
    EMPLOYER,
    `# Payslip, ${monthName(month)} 2026
    Employee number :: 20418
    Position :: Transport planner
    Pay date :: 28 ${monthName(month)} 2026
    Tax code :: 1257L
    ## Pay and deductions
    Item | This month | Year to date
    ${Object.entries({
      'Basic salary': 3200,
      'Income tax': -398.5,
      'National insurance': -155.3,
      Pension: -160,
      'Net pay': 2486.2,
    })
      .map(([item, amount]) => `${item} | ${money(amount)} | ${pounds(amount * (month - 3))}`)
      .join('\n')}
    Paid by bank transfer to the account ending 8830. Send questions to payroll@brackenfold.example.`,
  );

export const energyBill = (period: string, units: number) =>
  pdf(
    UTILITY,
    `# Electricity bill, ${period} 2026
    Customer number :: 7730 1184
    Supply address :: Flat 3, 18 Alder Road, Wexcombe
    Tariff :: Fixed Saver, ends 31 March 2027
    ## Your charges
    Charge | Quantity | Amount
    Electricity at 25p a unit | ${units} kWh | ${money(units / 4)}
    Standing charge | 3 months | 54.00
    Total including VAT | | ${money(units / 4 + 54)}
    You pay by Direct Debit, so there is nothing to do. Send a meter reading each month to avoid an estimate.`,
  );

export const invoice = () =>
  pdf(
    SHOP,
    `# Invoice KC-2026-08841
    Order date :: 9 May 2026
    Deliver to :: Flat 3, 18 Alder Road, Wexcombe
    Item | Quantity | Price
    Washing machine WM-840, 8 kg | 1 | 429.00
    Installation | 1 | 25.00
    Recycling of the old appliance | 1 | 15.00
    Total paid | | 469.00
    ## Warranty
    Parts and labour are covered for five years from delivery. Keep this invoice as your proof of purchase.`,
  );

export const budget = () =>
  xlsx(
    '1F6F54',
    {
      Budget: `# Household budget 2026
      Category | Planned | Spent | Left
      Rent | 1250.50 | 1250.50 | 0.00
      Food | 260.00 | 243.85 | 16.15
      Bills | 290.00 | 286.39 | 3.61
      Travel | 80.00 | 104.20 | -24.20
      Fun | 100.00 | 62.00 | 38.00
      Savings | 500.00 | 500.00 | 0.00
      Total | 2480.50 | 2446.94 | 33.56`,
      Renewals: `# Renewals
      What | Due | Cost
      Home insurance | 2027-03-12 | 220.80
      Railcard | 2027-04-02 | 35.00
      Broadband contract | 2027-06-18 | 359.88
      Passport | 2027-09-30 | 94.50`,
    },
    'Planned and spent',
  );

export const tripCosts = () =>
  xlsx('B45309', {
    Lisbon: `# Lisbon trip, shared costs
      Date | What | Paid by | Euros
      2026-07-18 | Airport metro | Room 1 | 7.40
      2026-07-18 | Dinner in Alfama | Room 2 | 86.00
      2026-07-19 | Tram day passes | Room 1 | 27.20
      2026-07-20 | Train to Sintra | Room 2 | 19.60
      2026-07-20 | Palace tickets | Room 1 | 80.00
      2026-07-22 | Pastéis and coffee | Room 2 | 14.80
      Total | | | 235.00`,
  });

export const priceList = () =>
  xls({
    Prices: `# Wexcombe Cycle Works price list
      Job | Minutes | Price
      Puncture repair | 20 | 12.00
      Brake pads, pair | 30 | 18.50
      New chain | 30 | 28.00
      Wheel truing | 40 | 22.00
      Full service | 150 | 86.50`,
  });
