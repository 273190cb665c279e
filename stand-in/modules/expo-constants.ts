import { expo } from '@/app.json';

export default { expoConfig: expo };
