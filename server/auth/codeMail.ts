import type { Mail } from '../mailer';
import { html } from '../pages/html';
import type { Translate } from '../translator';
import type { CodeAttempt } from './codes';

export function codeMail(t: Translate, { email, purpose, code }: CodeAttempt): Mail {
  const intro = t(`mail:${purpose}.intro`);
  const validity = t('mail:validity');
  const notYou = t('mail:notYou');
  return {
    to: email,
    subject: t(`mail:${purpose}.subject`, { code }),
    text: [intro, code, validity, notYou].join('\n\n'),
    html: html`<div style="font: 16px/1.5 sans-serif; max-width: 480px">
      <p>${intro}</p>
      <p style="font-size: 32px; font-weight: bold; letter-spacing: 6px">${code}</p>
      <p>${validity}</p>
      <p>${notYou}</p>
    </div>`.markup,
  };
}
