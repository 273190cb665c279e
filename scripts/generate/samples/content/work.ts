import { xlsx } from '../writers/excel';
import { ppt, pptx } from '../writers/slides';
import { docx } from '../writers/word';

export const resume = () =>
  docx(
    '1F3A5F',
    `# Transport planner
    Wexcombe · planner@mail.example
    Seven years of planning road freight, with a record of cutting empty miles and late deliveries.
    ## Experience
    Years | Role | Employer
    2023 to now | Transport planner | Brackenfold Logistics
    2019 to 2023 | Dispatcher | Portlyn Parcel Co-op
    ## Achievements
    - Redrew 42 delivery routes, which saved 11% of fuel.
    - Led the trial of six electric vans.
    - Trained five new dispatchers.
    ## Education and languages
    BSc in Geography, 2019. Fluent English and conversational Portuguese.`,
  );

export const coverLetter = () =>
  docx(
    '1F3A5F',
    `# Application for fleet manager
    Dear hiring manager,
    I am applying for the post of fleet manager at Greenbarrow Market, reference FM-112. For three years I have planned the daily work of sixty vehicles, and this year I led our first trial of electric vans.
    Your plan to deliver without diesel by 2030 is the work that I want to do next. My notice period is one month, and I can come to an interview on any Friday.
    Yours faithfully,
    The applicant`,
  );

export const meetingNotes = () =>
  docx(
    '3B3F8F',
    `# Depot move: planning meeting
    Date :: 6 October 2026
    Present :: Operations, Finance, Warehouse
    ## Decisions
    - The move to Canal Park East takes place over the weekend of 16 January.
    - Chilled goods move last, so that the cold chain is not broken.
    - Customers hear from us six weeks ahead.
    ## Actions
    Action | Owner | Due
    Order the racking | Warehouse | 20 October
    Extend the forklift lease | Finance | 30 October
    Draft the customer letter | Operations | 13 November`,
  );

export const rota = () =>
  xlsx('3B3F8F', {
    December: `# Dispatch rota, December
      Week of | Early | Late | On call
      2026-11-30 | Team A | Team B | Team C
      2026-12-07 | Team B | Team C | Team A
      2026-12-14 | Team C | Team A | Team B
      2026-12-21 | Team A | Team B | Supervisor
      2026-12-28 | Team B | Closed | Team C`,
  });

export const quarterlyReview = () =>
  pptx(
    '3B3F8F',
    `# Third quarter review
    Brackenfold Logistics, transport planning
    October 2026
    ---
    ## The quarter in brief
    - 96% of deliveries arrived on time, up from 93%
    - Empty miles fell for the third quarter running
    - The electric vans cost a third less to run
    ---
    ## Deliveries keep growing
    Thousands of parcels | 2025 | 2026
    July | 182 | 204
    August | 176 | 211
    September | 195 | 238
    ---
    ## Depots compared
    Depot | On time | Main cause of delay
    Wexcombe | 97% | Roadworks
    Portlyn | 94% | Ferry timetable
    Ashcombe | 96% | Loading bay queues
    ---
    ## Next quarter
    - Install eight more chargers
    - Hire seasonal drivers by mid November
    - Prepare the depot move`,
  );

export const lecture = () =>
  pptx(
    '0F766E',
    `# Forecasting demand
    Supply chain evening course, lecture 4
    ---
    ## What a forecast is made of
    - Level: where demand is now
    - Trend: where it is heading
    - Season: what repeats each week or year
    ---
    ## Three simple methods
    Method | Good for | Weakness
    Moving average | Steady demand | Lags behind a trend
    Exponential smoothing | Gradual change | Needs tuning
    Same week last year | Strong seasons | Ignores growth
    ---
    ## Homework
    - Forecast twelve weeks with each method
    - Compare their mean absolute errors`,
  );

export const fireSafety = () =>
  ppt(`# Fire safety induction
    For all warehouse and office staff
    ---
    ## If you find a fire
    - Press the nearest alarm point
    - Leave by the closest exit
    - Do not use the lift
    - Meet at the assembly point by the gate
    ---
    ## Every day
    - Keep fire doors shut
    - Keep pallets clear of extinguishers
    - Charge batteries only in the marked bay`);
