import { Dice } from '@/core/random';

import type { Facts, Profile } from './directory';
import { statesOf } from './districts';
import {
  byPopulation,
  sectionsOf,
  SECTIONS_OF_COUNTRIES,
  statesWithSection,
} from './sections';
import { homeCallOf } from './shape';

const NAMES =
  `AL ANDY ANN ART BEN BILL BOB BRIAN BRUCE CARL CHRIS CHUCK DAN DAVE
  DON DOUG ED ERIC FRANK FRED GARY GENE GREG HAL HANK JACK JAY JEFF JERRY JIM JOE
  JOHN KAREN KATE KEN LARRY LEE LIZ LOU MARK MARY MIKE NICK PAT PAUL PETE PHIL
  RAY RICH RICK ROB RON ROY SAM SCOTT STAN STEVE SUE TED TIM TOM TONY VIC WALT
  WES`.split(/\s+/);

/** Operators everywhere go by short names such as these on the air. */
const DX_NAMES = `ALEX ANDY BEN BERT BOB CHRIS DAN ED EVA FRED GEO HANS IAN IGOR
  JAN JEAN JOE JOHN JOSE KEN KURT LEO MARIO MAX MIKE NICK OLE PAUL PETER ROB RUDY
  SERGE STAN TOM TONY VAL VIC VLAD YURI`.split(/\s+/);

const ZONES = { min: 1, max: 40 };
const MEMBER_NUMBERS = { min: 1, max: 3500 };
/** The share of callers who are in no club, and send where they are. */
const GUESTS = 0.25;

/** Field Day's classes, in stations out of about a thousand. */
// prettier-ignore
const CLASSES = {
  '1D': 415, '2D': 12, '3D': 3,
  '1A': 32, '2A': 70, '3A': 68, '4A': 34, '5A': 17, '6A': 6, '7A': 3,
  '1E': 138, '2E': 9, '3E': 3,
  '1B': 131, '2B': 9,
  '1F': 6, '2F': 12, '3F': 8, '4F': 4,
  '1C': 10,
};

function stateOf({ section, district, member }: Facts, dice: Dice): string {
  if (member === 'DX' || section === 'DX') return 'DX';
  const inSection = statesWithSection(section ?? '');
  const states = inSection.length > 0 ? inSection : statesOf(district);
  return states ? dice.byShare(byPopulation(states)) : 'DX';
}

function sectionOf(state: string, country: string, dice: Dice): string {
  const sections = sectionsOf(state);
  return sections
    ? dice.byShare(sections)
    : (SECTIONS_OF_COUNTRIES[country] ?? 'DX');
}

/** Makes up what is not known of a call. It comes out the same in every run. */
export function profileOf(call: string, known: Facts): Profile {
  const diceFor = (fact: keyof Profile): Dice =>
    new Dice(0, `${homeCallOf(call)} ${fact}`);
  const {
    country = 'DX',
    state = stateOf(known, diceFor('state')),
    name = diceFor('name').oneOf(state === 'DX' ? DX_NAMES : NAMES),
    zone = String(diceFor('zone').integer(ZONES)),
    section = sectionOf(state, country, diceFor('section')),
  } = known;
  const club = diceFor('member');
  const isGuest = known.state !== undefined || club.chance(GUESTS);
  const asGuest = state === 'DX' ? country : state;
  return {
    call,
    name,
    member:
      known.member ?? (isGuest ? asGuest : `${club.integer(MEMBER_NUMBERS)}`),
    state,
    zone,
    country,
    class: known.class ?? diceFor('class').byShare(CLASSES),
    section,
  };
}
