// prettier-ignore
export {
  AD, AL, AM, AT, AU, AZ, BA, BE, BG, BY, CH, CY, CZ, DE, DK, EE, ES, FI, FR, GB, GE, GR, HR, HU, IE,
  IL, IS, IT, LT, LU, LV, MA, MC, MD, ME, MK, MT, NL, NO, PL, PT, RO, RS, RU, SE, SI, SK, SM, TR, UA,
} from 'country-flag-icons/string/3x2';
export { CS, YU } from './former';
