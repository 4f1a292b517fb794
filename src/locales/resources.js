import { az } from './az';
import { en } from './en';
import { ru } from './ru';

export const resources = { az, en, ru };
export const NAMESPACES = Object.keys(en);
