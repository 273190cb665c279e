import Constants from 'expo-constants';

export const applicationId = () => Constants.expoConfig?.android?.package ?? '';
