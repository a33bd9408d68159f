import sortBy from 'lodash/sortBy.js';
import { SetupError } from '../../server/environment';

export interface Place {
  /** Relative to the pack. */
  file: string;
  line?: number;
}

export interface Problem extends Place {
  column?: string;
  reason: string;
}

export const describePlace = ({ file, line }: Place) => (line ? `${file}, line ${line}` : file);

export const countOf = (count: number, thing: string) =>
  `${count} ${thing}${count === 1 ? '' : 's'}`;

function describeProblem({ column, reason, ...place }: Problem): string {
  return `  ${describePlace(place)}${column ? `, column ${column}` : ''}: ${reason}`;
}

export class PackError extends SetupError {
  readonly problems: Problem[];

  constructor(problems: Problem[]) {
    const heading = `Nothing was imported. The pack has ${countOf(problems.length, 'problem')}:`;
    super([heading, ...problems.map(describeProblem)].join('\n'));
    this.problems = problems;
  }
}

/** Gathers everything that is wrong with a pack, so that the operator can fix it in one go. */
export function createProblems() {
  const problems: Problem[] = [];
  return {
    add({ file, line }: Place, column: string | undefined, reason: string) {
      problems.push({ file, line, column, reason });
    },
    throwIfAny() {
      if (problems.length === 0) return;
      // Files keep their detection order, so a parse error precedes the broken references it causes.
      const files = [...new Set(problems.map(({ file }) => file))];
      throw new PackError(sortBy(problems, ({ file }) => files.indexOf(file), 'line'));
    },
  };
}

export type Problems = ReturnType<typeof createProblems>;
