import { pdf } from '../writers/pdf';
import { AIRLINE, HOTEL, RAILWAY } from './issuers';

export const flightTicket = () =>
  pdf(
    AIRLINE,
    `# Your flight to Lisbon
    Booking reference :: QX7K2M
    Passengers :: 2 adults
    Baggage :: One 20 kg suitcase each
    ## Itinerary
    Flight | Date | Departs | Arrives | Seats
    LM 482 | 18 July 2026 | Portlyn 07:35 | Lisbon 10:20 | 14A, 14B
    LM 487 | 25 July 2026 | Lisbon 18:05 | Portlyn 20:45 | 9E, 9F
    ## Before you fly
    - Check in online from 48 hours before departure to get your boarding pass.
    - The bag drop closes 45 minutes before departure, and the gate 20 minutes before.
    - Your passport must be valid for three months after your return.
    ## Receipt
    Item | Amount
    Fares | 236.00
    Taxes and charges | 61.80
    Total | 297.80`,
  );

export const trainTicket = () =>
  pdf(
    RAILWAY,
    `# Train ticket, Wexcombe to Portlyn
    Date :: Saturday 29 August 2026
    Departs :: 09:12 from platform 2
    Arrives :: 10:47
    Seat :: Coach C, seat 41, window
    Fare :: Advance single with railcard, £23.40
    Ticket number :: WR-5530-7718
    Valid on this train only. If it arrives more than 15 minutes late, you can claim a refund within 28 days.`,
  );

export const hotelBooking = () =>
  pdf(
    HOTEL,
    `# Confirmação de reserva
    Obrigado por escolher a nossa casa em Lisboa. A sua reserva está confirmada.
    Número da reserva :: 88214
    Chegada :: 18 de julho de 2026, a partir das 15h
    Partida :: 25 de julho de 2026, até às 11h
    Quarto :: Duplo com varanda e pequeno-almoço
    Preço total :: 686,00 €
    ## Cancelamento
    O cancelamento é gratuito até 11 de julho. A taxa turística é paga na receção.`,
  );

export const PACKING_LIST = `Packing list for Lisbon

[x] Passports and boarding passes
[x] Travel insurance card
[x] Chargers and a plug adapter
[ ] Sun cream and hats
[ ] Walking shoes
[ ] Swimming things
`;

/** What a browser saves when a download needs a sign-in first. */
export const SIGN_IN_PAGE = '<!doctype html><title>Sign in</title>';
