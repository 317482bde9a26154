/** Phrases that mark the parts of a letter. */
export const STRUCTURE = {
  salutation: `dear, hi, hello, good morning, good afternoon, good evening, kia ora,
    tena koutou, annwyl, a chairde, greetings, to the parents, to parents`,
  signOff: `yours sincerely, yours faithfully, sincerely, kind regards, regards,
    best wishes, warm regards, many thanks, yours truly, nga mihi, le meas`,
  newsletter: `newsletter, bulletin, news, news sheet, gazette, chronicle,
    digest, round up, roundup, issue, edition, panui, week at a glance, update,
    updates, vol, volume, happenings, week ahead, weekly, scoop`,
  /** A heading over a list of unrelated dates. */
  diaryHeading: `dates, diary, calendar, key dates, coming up, looking ahead,
    upcoming, forthcoming, whats on, reminders, notices, save the date, term dates,
    things to remember, announcements, notes`,
  /** A heading or label that introduces a detail of the current subject. */
  detailLabel: `date, day, when, where, time, times, timings, venue, location,
    who, what, cost, costs, price, amount, total, total cost, payment,
    payments, fee, fees, how to pay, how to book, how to order,
    payment schedule, payment plan, due, due date, deadline, details,
    description, status, information, note, nb, ps, please note, important,
    reminder, arrangements, at a glance, travel, transport, depart, departure,
    departs, leave, return, itinerary, timeline, schedule, bring, wear, dress,
    dress code, clothing, food, lunch, equipment, kit, kit list, gear list,
    packing list, what to bring, what to wear, what to pack, things to pack,
    things to bring, consent, permission, paperwork, next steps,
    what you need to do, what to do, action, action required, booking, tickets,
    questions, on the day, what your child will need, what your child needs,
    dates, meet, staff, supervision, medication, medical, accommodation,
    included, weather, parking, safety, contact, contribution, contributions,
    money, spending money, uniform, reply slip, instructions, general, other,
    help, class, classes, grades, term, am, pm, after school, before school,
    lunchtime, optional, tbc, tba, tbd, away, student, pupil, name, teacher,
    mandatory, level, grade, lower school, upper school, summer term,
    spring term, autumn term, destination, transportation, date of trip,
    trip date, date of visit, requested donation, donation, lunch arrangements,
    departure time, return time, reason, comment, trip dates, event date,
    start date`,
  /** In a heading with no event noun, names the sender and not the subject. */
  organisation: `friends of, pta, pto, ptfa, pac, trust, governing body, district`,
  /** Says nothing about which outing it modifies. */
  plainModifier: `educational, school, class`,
  /** Over lone weekdays, makes them weekly. */
  timetable: `timetable, specials, routine, routines, weekly schedule`,
  /** Ends a heading without being part of its subject. */
  noticeNoun: `information, info, reminder, update, news, notice, letter,
    details, arrangements, dates, invitation, announcement, season, permission,
    consent, slip, form, note, permission note`,
  /** Introduces a list of kit. */
  kitListLabel: `kit list, gear list, packing list, supply list, supply lists,
    equipment list, checklist, what to bring, what to wear, what to pack,
    things to pack, things to bring, what your child will need, ingredients,
    what your child needs`,
  /** Labels the letter's subject. */
  subjectLabel: `subject, re, fwd, fw, title, item, payment item, new payment item,
    event, activity`,
  placeLabel: `where, venue, location, destination`,
  /** Labels the letter's own date. */
  sentLabel: `date, sent, issued, posted, published, dated, date issued,
    printed, issue date, date sent, date set`,
  /** Refers to a reply slip by its position on the page. */
  slipPart: `bottom portion, lower portion, bottom half, tear off, section below,
    note below`,
  /** The parent's own words on a reply slip. */
  slipWording: `i give, i do not give, i do / do not, i would / would not, i / we,
    i enclose, i attach, i have paid, i agree, i consent, i accept, my child, my son,
    my daughter, childs name, name of child, i have read, i hereby`,
  boilerplate: `unsubscribe, uses cookies, do not reply, you are receiving,
    tags, view in browser, sent from my, registered in england,
    registered charity, all rights reserved, intended only for, privacy policy,
    ©, hesitate, click accept, in error, reply stop, not monitored, automated`,
  /** The number after one of these is not a day or a time. */
  counter: `issue, number, vol, volume, term, week, page, paper, unit, period, phase,
    chapter, instalment, installment, payment`,
  codeLabel: `code, reference, ref, password, passcode, pin, access key`,
  /** Keeps its capital inside a title. */
  properName: `christmas, easter, halloween, viking, vikings, roman, romans,
    victorian, victorians, tudor, tudors, greeks, egyptians, chromebook`,
  /** Written in capitals in a title. */
  acronym: `pe, pta, pto, ptfa, pac, agm, inset, hpv, gcse, rsvp, bbq, stem, naplan,
    eotc, mlk, dc, uk, id, pd, pa, nspcc, ghic, psat`,
  /** Idioms, listed so that their words do not take their usual tags. */
  idiom: `sign in, sign out, signed in, in order to, in order for, form tutor,
    form tutors, form group, form groups, form teacher, form time, form room,
    inter form, second hand, on hand, first hand, bring home, brings home,
    pay attention, in charge, in return, no doubt, not only, of course,
    kind of, this half term, next half term, last half term, each half term,
    per half term, half a term, school day, all day, as normal, first come,
    first aid, why not, cant wait, cannot wait, dont miss, do not miss,
    dont worry, not yet, not already, havent already, top tips, in time,
    arrive in time, in due course, hand in hand, up to date, out of date,
    take part in, not to be missed, no matter, if you can, if possible,
    if you wish, last call, last call for, day before, night before,
    week before, be made, same date, same day, by then, by this date,
    by that date`,
};
