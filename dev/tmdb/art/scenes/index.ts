import type { Scene } from '../stage';
import * as graphics from './graphics';
import * as nature from './nature';
import * as places from './places';
import * as skies from './skies';

export const SCENES: Record<string, Scene> = { ...graphics, ...nature, ...places, ...skies };
