const VENUES = `hall, gym, gymnasium, library, classroom, playground, field, yard,
  cafeteria, canteen, auditorium, studio, church, chapel, staffroom, staff room,
  oval, grounds`;

/** Phrases that say what happens on a date. */
export const EVENT_CUES = {
  /** The name of a day or period with no school. */
  closureName: `inset, inset day, inset days, in service, in service day, inservice,
    in service days, staff training, staff training day, teacher training day,
    training days, staff development day, school development day, development day,
    professional development, professional development day, professional day,
    professional learning day, pd day, pa day, pro d, pro d day, teacher work day,
    teacher workday, work day, workday, non instructional day, teacher only day,
    teachers only day, staff only day, pupil free day, student free day,
    non pupil day, curriculum day, institute day, planning day, occasional day,
    half term, half term holiday, half term break, mid term, mid term break,
    midterm break, bank holiday, public holiday, holiday, holidays, vacation,
    school holidays, easter break, easter holidays, christmas break, spring break,
    christmas holidays, summer break, summer holidays, winter break, fall break,
    march break, february break, october break, thanksgiving break, winter recess,
    spring recess, labor day, labour day, memorial day, presidents day, good friday,
    easter monday, kings birthday, waitangi day, victoria day`,
  closed: `closed, closure, shut, no school, no classes, no pupils, no students,
    not in session, not in school, do not attend, day off`,
  earlyFinish: `early finish, early dismissal, early release, early closure,
    early closing, half day, minimum day, finish early, finishes early, close early,
    closes early, closing early, dismissed, dismissal, school closes, we close,
    school will close, school finishes, school will finish, school ends`,
  termEnd: `term ends, term finishes, end of term, last day of term, break up,
    breaks up, last day of school`,
  termStart: `term starts, term begins, start of term, first day of term, reopen,
    reopens, re open, re opens, resume, resumes, back to school, return to school,
    school starts, children return, pupils return, students return, returns`,
  travelVerb: `visit, visiting, visits, going to, go to, travel to,
    travelling to, traveling to, off to, heading to, walk to, walking to,
    spend the day at, spending the day at, head to`,
  /** Precedes the name of an event. */
  invitation: `invited, invite, join us, come along, hosting, host, holding,
    celebrating, celebrate, taking part, take part in, participating, attending`,
  /** A date on which the family has nothing to do. */
  nonEvent: `open as normal, open as usual, is open, be open, stay open, stays open,
    remain open, remains open, in session, staff only, opens, will open, go live,
    goes live, on sale, issued, published, sent home, sent out, go home, goes home,
    come home, coming home, bringing home, given out, announced, opening hours,
    office hours, next newsletter, governors, updated, posted, retire, retires,
    retiring, maternity leave, results, as at, as of, delivered, normal day`,
  /** A time that is not the start of its event. */
  lateTime: `back, return, returning, returns, collect, collected, collection,
    pick up, picked up, home time, until, till, finish, finishes, finishing, end,
    ends, lunch, office, ring, call, phone`,
  /** Makes "by 8am on Friday" a start time and not a deadline. */
  arrival: `arrive, arrives, arriving, arrival, be at, seated, collected, picked up`,
  /** A place within the school. */
  venueNoun: VENUES,
  placeNoun: `${VENUES}, theatre, theater, centre, center, park, pool, arena,
    stadium, museum, farm, zoo, castle, gallery, aquarium, beach, wood, woods,
    cathedral, abbey, planetarium, cinema, gardens, sanctuary, rink, university`,
  /** Something other than the school that can be closed. */
  facilityNoun: `road, lane, gate, gates, car park, parking lot, entrance, portal,
    kitchen, canteen, tuckshop, shop, pool, library, office`,
  /** Can be sent or needed, but is not kit. */
  nonKitNoun: `email, message, text, help, helper, helpers, volunteer, volunteers,
    time, access, friend, friends, family, details, information, name, names,
    number, numbers, questions, feedback, school, shop, bank, list, lift, sleep`,
};
