import { router } from 'expo-router';

export function openMetricEntry(id: string): void {
  router.push({ pathname: '/log/metric', params: { id } });
}
