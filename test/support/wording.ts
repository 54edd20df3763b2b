const PATTERN_BY_VIOLATION = {
  'alarm word':
    /\b(sever(e|ely|ity)|violen\w+|extreme\w*|danger\w*|risk\w*|drop(s|ped|ping)?|plung\w+|hit(s|ting)?|crash\w*)\b/gi,
  promise: /\b((un)?safe(r|st|ly|ty)?|guarantee\w*|worry|harmless|well clear)\b/gi,
  instruction:
    /\byou (must|need to|have to)\b|\bplease\b|(^|[.;] )(fasten|buckle|stay|remain|keep|avoid|relax|do not|don[’']t)\b/gi,
  jargon: /\b(EDR|SIGMET|PIREP|CAPE|FL\d{3}|[Cc]onvective|[Ww]ind shear|[Ee]ddy)s?\b/g,
  'exclamation mark': /!/g,
  'zero quantity': /(?<![\d,.])0\s(min|km|mi)/g,
  'British spelling': /\b(colour|kilometre|traveller|cancelled|centre|grey)s?\b/gi,
  'unfilled value': /\b(undefined|NaN|null|Infinity)\b|[{}]/g,
  'bad spacing': / {2}| [,.;]|\.\.|^ | $/g,
};

/** Returns one entry, such as "alarm word: severe", for each wording rule that `text` breaks. */
export function findWordingViolations(text) {
  return Object.entries(PATTERN_BY_VIOLATION).flatMap(([violation, pattern]) =>
    (text.match(pattern) ?? []).map(match => `${violation}: ${match}`),
  );
}
