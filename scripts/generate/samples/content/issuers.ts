// Every firm and address is made up.
import type { Issuer } from '../writers/markup';

const issuer = (name: string, color: string, address: string): Issuer => ({ name, color, address });

export const BANK = issuer('Larkmere Bank', '0b4f6c', '1 Corn Exchange, Wexcombe');
export const INSURER = issuer('Tidewell Mutual', '14532d', '40 Harbour Row, Portlyn');
export const EMPLOYER = issuer('Brackenfold Logistics Ltd', '3b3f8f', 'Unit 7, Canal Park, Wexcombe');
export const AGENT = issuer('Eldergate Lettings', '6b2737', '22 Market Street, Wexcombe');
export const AIRLINE = issuer('Aerolume', 'c2410c', 'help@aerolume.example');
export const RAILWAY = issuer('Westmoor Rail', '7e22ce', 'Station Approach, Portlyn');
export const UTILITY = issuer('Voltmere Energy', '0f766e', 'PO Box 310, Wexcombe');
export const CLINIC = issuer('Millbrook Lane Health Centre', '1d4ed8', '5 Millbrook Lane, Wexcombe');
export const SCHOOL = issuer('Ashcombe Fields Primary School', '9f1239', 'School Lane, Wexcombe');
export const SHOP = issuer('Kettle & Cog Appliances', '374151', 'orders@kettleandcog.example');
export const HOTEL = issuer('Casa Maré Alta', '92400e', 'Travessa da Maré Alta 9, Lisboa');
