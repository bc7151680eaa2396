import { isNode, LineCounter, parseDocument } from 'yaml';
import * as z from 'zod';
import { StartupError } from '../platform/errors';
import { listField } from './fields';

type Path = (string | number)[];

/** A place in a seed file. Reading on past a fault lets one run name them all. */
export interface Place {
  at(key: string): Place;
  /** A list's places, without its empty rows. */
  items(): Place[];
  /** Whether it is a map. A field that is not among `names` is a fault. */
  hasFields(names: string[]): boolean;
  /** Undefined after a fault. */
  read<Value>(schema: z.ZodType<Value>): Value | undefined;
  fault(message: string): void;
}

interface SeedDocument {
  root: Place;
  throwFaults(): void;
}

/** Reads YAML, and so JSON too. */
export function openSeedDocument(text: string): SeedDocument {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter, prettyErrors: false });
  const faults = document.errors.map(({ pos, message }) => ({ offset: pos[0], message }));

  function throwFaults(): void {
    if (faults.length === 0) return;
    const lines = faults
      .toSorted((a, b) => a.offset - b.offset)
      .map(({ offset, message }) => `  line ${lineCounter.linePos(offset).line || 1}: ${message}`);
    throw new StartupError(['Nothing was changed. Fix these and run it again:', ...lines].join('\n'));
  }

  /** A missing field is placed at the entry that lacks it. */
  function offsetOf(path: Path): number {
    const node = document.getIn(path, true);
    if (isNode(node) && node.range) return node.range[0];
    return path.length > 0 ? offsetOf(path.slice(0, -1)) : 0;
  }

  function placeOf(value: unknown, path: Path): Place {
    const place: Place = {
      at: (key) => placeOf((value as Record<string, unknown>)[key], [...path, key]),
      items: () =>
        (place.read(listField) ?? []).flatMap((item, index) =>
          item === null ? [] : placeOf(item, [...path, index]),
        ),
      hasFields(names) {
        const expected = `The fields here are ${names.join(', ')}.`;
        const fields = place.read(z.record(z.string(), z.unknown(), expected));
        for (const name of Object.keys(fields ?? {}))
          if (!names.includes(name)) place.at(name).fault(`Unknown field. ${expected}`);
        return fields !== undefined;
      },
      read(schema) {
        const { data, error } = schema.safeParse(value);
        if (error) place.fault(value === undefined ? 'This is missing.' : error.issues[0].message);
        return data;
      },
      fault(message) {
        const name = z.core.toDotPath(path);
        faults.push({ offset: offsetOf(path), message: name ? `${name}: ${message}` : message });
      },
    };
    return place;
  }

  throwFaults();
  try {
    return { root: placeOf(document.toJS(), []), throwFaults };
  } catch (error) {
    // An alias that points nowhere, or too many of them.
    throw new StartupError(`Nothing was changed. ${(error as Error).message}`);
  }
}
