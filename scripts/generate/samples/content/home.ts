import { pdf } from '../writers/pdf';
import { doc, docx } from '../writers/word';
import { AGENT, CLINIC, INSURER, SCHOOL, SHOP } from './issuers';

export const insurancePolicy = () =>
  pdf(
    INSURER,
    `# Home Insurance Policy
    Thank you for insuring your home with us. This schedule and the wording that follows form one contract. Read them together, and tell us at once if anything is wrong.
    ## Your schedule
    Policy number :: AB-4471/22
    Insured address :: Flat 3, 18 Alder Road, Wexcombe
    Period of cover :: 12 March 2026 to 11 March 2027
    Annual premium :: £220.80, paid monthly
    ## Summary of cover
    Section | Limit | Excess
    Contents | £50,000 | £150
    Escape of water | £50,000 | £350
    Valuables away from home | £3,000 | £100
    Bicycles | £1,200 | £100
    Tenant's liability | £10,000 | £0
    ---
    ## 1. What is covered
    We will repair or replace your contents if they are lost or damaged in the home by any of these causes:
    - Fire, smoke, explosion or lightning.
    - Storm or flood, except damage to anything kept in the open.
    - Water that escapes from a pipe, tank, dishwasher or washing machine.
    - Theft or attempted theft, where force was used to get in or out.
    ## 2. Away from home
    Phones, laptops, cameras and jewellery are covered anywhere in the world for up to 60 days in a year. A bicycle is covered only while it is locked through the frame to something that cannot be moved.
    ## 3. Somewhere else to stay
    If insured damage makes the home unfit to live in, we will pay for similar accommodation for you and your pets for up to twelve months.
    ## 4. Locks and keys
    If your keys are stolen, we will pay up to £500 to replace the locks of the outside doors. No excess applies.
    ---
    ## 5. What is not covered
    - Wear and tear, damp, rot, and anything else that happens gradually.
    - Loss while the home has been unoccupied for more than 45 days in a row.
    - Damage by chewing or scratching pets.
    - Stock, tools or money that belong to a business.
    ## 6. Your duties
    Take reasonable care of your property. Tell us before you move, take in a lodger or start building work, because the premium or the terms may change.
    ## 7. Cancellation
    You may cancel within 14 days of receiving this policy and have a full refund. After that we refund the unused months, provided that you have made no claim.
    ---
    ## 8. How to claim
    - Make the home safe. After a leak, turn off the water at the stopcock.
    - Report a theft to the police within 24 hours, and note the crime reference.
    - Photograph the damage, and keep damaged items until we have seen them.
    - Write to claims@tidewell.example within 30 days, quoting your policy number.
    ## 9. Complaints
    We acknowledge a complaint within three working days and give a final answer within eight weeks. If you are still unhappy, you may take it to the ombudsman free of charge.`,
  );

export const lease = () =>
  pdf(
    AGENT,
    `# Tenancy Agreement
    This lease is made between the Landlord, acting through the agent named above, and the Tenant who signs it.
    Property :: Flat 3, 18 Alder Road, Wexcombe
    Term :: Twelve months from 1 February 2026
    Rent :: £1,250.50 a month, due on the first day
    Deposit :: £1,440.00, held in a protection scheme
    ## 1. The Tenant agrees
    - To pay the rent on time, and the council tax, electricity, water and broadband.
    - To keep the property clean, aired and heated enough to prevent mould.
    - Not to sublet, smoke indoors or keep a pet without written consent.
    - To test the smoke alarms each month and report any fault promptly.
    ## 2. The Landlord agrees
    - To keep the roof, drains, boiler and wiring in good repair.
    - To insure the building. The Tenant's belongings are not included.
    - To give 24 hours' notice of a visit, except in an emergency.
    ---
    ## 3. Ending the tenancy
    After the first six months, either party may end the tenancy with two months' written notice. The Tenant returns all keys by noon on the last day and leaves a forwarding address.
    ## 4. The deposit
    The deposit is returned within ten days of the final inspection, less any unpaid rent and the cost of damage beyond fair wear and tear.
    ## 5. Inventory
    Room | Items | Condition
    Kitchen | Oven, hob, fridge | Good
    Living room | Sofa, table, four chairs | Scratch on the table
    Bedroom | Double bed, wardrobe | New
    Bathroom | Mirror, shower screen | Good
    ## Signatures
    The Tenant :: ______________________________
    For the Landlord :: ______________________________`,
  );

export const vaccinationScan = () =>
  pdf(
    { ...CLINIC, color: '55565a' },
    `# Vaccination record
    Patient number :: 55 0192
    Vaccine | Date | Batch
    Tetanus booster | 4 June 2026 | TD2291
    Hepatitis A | 4 June 2026 | HA0457
    Keep this card with your passport.`,
    { isScan: true },
  );

export const bloodTest = () =>
  pdf(
    CLINIC,
    `# Blood test results
    Patient number :: 55 0192
    Sample taken :: 14 September 2026, fasting
    Test | Result | Usual range
    Haemoglobin | 138 g/L | 120 to 160
    Ferritin | 46 µg/L | 15 to 200
    Cholesterol | 4.6 mmol/L | Under 5.0
    Vitamin D | 38 nmol/L | 50 to 125
    ## Comment
    Vitamin D is slightly low. Please book a telephone appointment with the practice nurse.`,
  );

export const schoolTrip = () =>
  pdf(
    SCHOOL,
    `# Year 4 trip to the aquarium
    Dear parents and carers,
    On Thursday 19 November, Year 4 will visit Portlyn Aquarium as part of our topic on oceans. The coach leaves at 8:45 and is back by 15:15.
    ## Please bring
    - A packed lunch, with no nuts.
    - A waterproof coat and a bottle of water.
    - The contribution of £9.50, if you have not paid online.
    ## Permission slip
    Child and class :: ______________________________
    Allergies :: ______________________________
    Signature :: ______________________________`,
  );

export const washerGuide = () =>
  pdf(
    SHOP,
    `# WM-840 washing machine guide
    ## Before the first wash
    Remove the four transit bolts from the back, level the feet, and run a hot wash with the drum empty.
    ## Programmes
    Programme | Temperature | Minutes
    Cotton | 60 °C | 165
    Mixed | 40 °C | 75
    Wool | 30 °C | 40
    Quick | 20 °C | 15
    ---
    ## Error codes
    Code | Meaning | What to do
    E10 | No water | Open the tap and straighten the hose
    E21 | Does not drain | Clean the filter behind the lower flap
    E40 | Door open | Press the door until it clicks`,
  );

export const repairLetter = () =>
  doc(`# Request for a boiler repair
    To Eldergate Lettings, 22 Market Street, Wexcombe
    23 November 2026
    Dear property manager,
    The boiler at Flat 3, 18 Alder Road has lost pressure three times since Friday, and we now have neither heating nor hot water. The display shows fault F22.
    Clause 2 of the tenancy agreement makes this repair the landlord's duty. Please send an engineer within two days. Someone is at home after 16:00.
    Yours faithfully,
    The tenant of Flat 3`);

export const residentsMinutes = () =>
  doc(`# Alder Road residents' meeting
    Minutes of 15 April 2026. Present were the chair, the treasurer and nine residents.
    ## Parking
    The council will trial permits from June. Each flat may apply for one, and for twenty visitor vouchers.
    ## Bicycle shed
    The cheaper of two quotes, £1,860, was accepted by eight votes to three.
    ## Actions
    - The treasurer will order the shed.
    - The chair will ask for a second recycling bin.`);

export const recipe = () =>
  docx(
    'B45309',
    `# Lemon and lentil soup
    Serves four, takes 35 minutes, and freezes well.
    ## Ingredients
    - 250 g red lentils, rinsed
    - 1 onion and 2 carrots, chopped
    - 2 teaspoons of cumin
    - 1.2 litres of vegetable stock
    - The juice of a lemon
    ## Method
    Soften the onion and carrots in olive oil. Stir in the cumin, add the lentils and stock, and simmer for 20 minutes. Blend half, then add lemon and salt to taste.`,
  );

export const NOTES = `Flat notes

Bins: recycling on Tuesday, the rest on Friday
Stopcock: under the kitchen sink
Meter reading on 1 December: 18,422
Boiler pressure should be between 1 and 1.5 bar

To do
- Compare insurance quotes before March
- Ask the agent about the bathroom fan
`;
