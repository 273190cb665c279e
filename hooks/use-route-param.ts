import { useRoute } from '@react-navigation/native';

/** expo-router's own hook decodes a value twice, which turns "a%20b.pdf" into another file's name. */
export function useRouteParam(name: string): string | undefined {
  const value = (useRoute().params as Record<string, unknown> | undefined)?.[name];
  return typeof value === 'string' ? value : undefined;
}
