// States that no longer exist, which country-flag-icons leaves out.

const tricolour = (emblem = '') =>
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 90 60">' +
  '<path fill="#FFF" d="M0 0h90v60H0z"/>' +
  '<path fill="#0052B4" d="M0 0h90v20H0z"/>' +
  '<path fill="#D80027" d="M0 40h90v20H0z"/>' +
  `${emblem}</svg>`;

const redStar =
  '<path fill="#D80027" stroke="#FFDA44" stroke-width="1.8" ' +
  'd="M45 13l4.04 12.44h13.08l-10.58 7.68 4.04 12.44L45 37.88l-10.58 7.68 4.04-12.44-10.58-7.68h13.08z"/>';

export const CS = tricolour();
export const YU = tricolour(redStar);
