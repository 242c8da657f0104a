import { en } from './en';

export const TRANSLATIONS = { en };
