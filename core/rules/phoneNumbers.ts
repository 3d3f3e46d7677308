import libphonenumber from 'google-libphonenumber';
import {createFieldError} from '../api/ApiError';

export const INVALID_MOBILE_MESSAGE = 'Enter a valid mobile number';

const {PhoneNumberFormat, PhoneNumberType, PhoneNumberUtil} = libphonenumber;
const phoneUtil = PhoneNumberUtil.getInstance();

// North American numbers do not reveal whether they are mobile.
const TEXTABLE_TYPES = [
  PhoneNumberType.MOBILE,
  PhoneNumberType.FIXED_LINE_OR_MOBILE,
];

export function isSupportedCountry(country: string): boolean {
  return phoneUtil.getSupportedRegions().some(region => region === country);
}

/** Returns `text` in E.164 form, or null unless it is a number that can receive texts. */
export function parseMobileNumber(
  text: string,
  defaultCountry: string,
): string | null {
  try {
    const number = phoneUtil.parse(text, defaultCountry);
    const isTextable =
      !number.hasExtension() &&
      TEXTABLE_TYPES.includes(phoneUtil.getNumberType(number));
    return isTextable ? phoneUtil.format(number, PhoneNumberFormat.E164) : null;
  } catch {
    return null;
  }
}

export function requireMobileNumber(
  text: string,
  defaultCountry: string,
): string {
  const phoneE164 = parseMobileNumber(text, defaultCountry);
  if (!phoneE164) {
    throw createFieldError('phone', INVALID_MOBILE_MESSAGE);
  }
  return phoneE164;
}

export function formatPhoneNumber(
  phoneE164: string,
  homeCountry: string,
): string {
  const number = phoneUtil.parse(phoneE164);
  const isDomestic = phoneUtil.getRegionCodeForNumber(number) === homeCountry;
  return phoneUtil.format(
    number,
    isDomestic ? PhoneNumberFormat.NATIONAL : PhoneNumberFormat.INTERNATIONAL,
  );
}
