import { randomUUID } from 'expo-crypto';

export interface IdGenerator {
  createId(): string;
}

export function createIdGenerator(): IdGenerator {
  return { createId: randomUUID };
}
