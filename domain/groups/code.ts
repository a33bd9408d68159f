import * as z from 'zod';

/** No O, 0, I or 1: they are misread across a room. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 6;

const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

/** The code in what someone typed or pasted: the code itself, a link, or a whole invitation. */
export function readGroupCode(text: string): string | null {
  const linked = /\bjoin\/([a-z0-9]+)/i.exec(text)?.[1];
  const code = (linked ?? text.replace(/[^\p{L}\p{N}]/gu, '')).toUpperCase();
  return CODE.test(code) ? code : null;
}

export const groupCodeSchema = z
  .string()
  .overwrite(text => readGroupCode(text) ?? text)
  .regex(CODE);

/** `K7M 4QX`, which is easier to read out. */
export function spacedCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

export function invitationLink(origin: string, code: string): string {
  return `${origin}/join/${code}`;
}
