// Permit sheets and signboards are in capitals, which are slow to read.

const INITIALS =
  /^([^AEIOUY]+|[A-Z]*(RTC|STC|TDC)|AIIMS|BHEL|BIT|CIAL|CSI|CUSAT|EMS|ESI|FACT|GPO|HEC|IIM|IIT|IOC|ISBT|ISM|ITI|KSEB|MES|MLA|NGO|NIT|REC|RIMS|RTO|SBI|UPS)$/;

/** These have no vowel either, but are short for one word. */
const SHORTENED = /^(DR|JN|LTD|MT|PVT|RD|ST|STN|STND)$/;

/** A name that is all in capitals, in title case but for its initials. Any other stays as it is. */
export const withoutShouting = (name) =>
  /\p{Ll}/u.test(name)
    ? name
    : name.replace(/(\d?)(\p{Lu}[\p{Lu}\p{M}'’]*)/gu, (whole, digit, word) => {
        if (digit) return /^(ST|ND|RD|TH|AM)$/.test(word) ? whole.toLowerCase() : whole;
        const isInitials = /^[A-Z]+$/.test(word) && INITIALS.test(word) && !SHORTENED.test(word);
        return isInitials ? word : word[0] + word.slice(1).toLowerCase();
      });
