/** Verbs that ask for something. A phrase may also be a noun in nouns.ts. */
export const REQUEST_VERBS = {
  /** Takes a form, homework, money or kit as its object. */
  deliverVerb: `return, returned, returning, send, sends, send in, sent in,
    sending in, send back, sent back, hand, handed, hand in, handed in, hand back,
    turn in, turned in, submit, submitted, drop off, dropped off, bring back,
    brought back, come back, go back, be back, be in, be with, due back, due in,
    reach, provide, upload`,
  completeVerb: `complete, completed, completing, fill, fill in, filled in,
    fill out, filled out, sign, signed, signing, accept, update, give, answer`,
  bookVerb: `book, booked, pre book, reserve, reserved, schedule your, schedule a`,
  orderVerb: `order, ordered, pre order, pre ordered, preorder`,
  registerVerb: `sign up, signed up, signup, register, registered, enrol, enroll,
    enrolled, re enrol, re enroll, opt in, opt out`,
  applyVerb: `apply`,
  replyVerb: `reply, respond, rsvp, confirm, let us know, let me know, tell us,
    let the office know, let the school know, notify, vote`,
  payVerb: `pay, paid, paying, settle, settled, top up, topped up, clear the,
    contribute, owe, owes, owed, owing, chip in`,
  bringVerb: `bring, brings, bringing, bring in, bring along, brought, pack,
    be brought in, send with, take along, come with, arrive with, byo`,
  wearVerb: `wear, wears, wearing, worn, dress, dressed, dress up, dressed up,
    dressing up, come dressed`,
  /** Asks for clothing only when its object is kit: "come in pyjamas". */
  arriveInVerb: `come in, come to school, come into school, comes to school,
    arrive in, be in, attend in, attend school in`,
  buyVerb: `buy, purchase, purchased`,
  donateVerb: `donate, donating, collecting, in return for, in exchange for`,
};

/** Words that say what an amount is. */
export const AMOUNT_CUES = {
  charge: `cost, costs, costing, price, priced, charge, charges, amount, each,
    per child, per pupil, per student, per person, per family, a head, entry`,
  /** Follows a unit price, as opposed to the sum to pay. */
  rate: `a week, per week, a lesson, per lesson, a session, per session, a day,
    per day, per meal, a meal, per hour, an hour, per night`,
  total: `total, in total, full amount, full cost, overall, altogether, true cost,
    actual cost`,
  /** The amount is not a charge. */
  nonCharge: `raised, raise, raising, made, took, sold, brought in, collected,
    donated, awarded, grant, grants, funding, profit, proceeds, goal, target,
    prize, prizes, win, voucher, vouchers, worth, in credit, refund, refunded,
    fine, fines, fined, penalty, reduction, discount, saving, more than, up to,
    maximum, max, subsidy, put in, thanks to, thank you for, last year,
    last years, was, were, spent, paid so far, come through, rrp, in the shops,
    less, budget, has paid, have paid, you paid, income, earn, late fee,
    late collection, contributed, subsidised, subsidized, off, lost, cleared,
    gift of, valued, refunds, reimbursed, rise, rising, increase, increased,
    increasing, remains`,
  /** The amount applies to some families only. */
  concession: `pupil premium, free school meals, fsm, concession, concessions,
    reduced, sibling, siblings, additional, extra, adults, adult`,
  paymentMethod: `parentpay, parent pay, schoolmoney, school money, arbor, scopay,
    ipayimpact, squid, wisepay, school gateway, gateway, parentmail, mcas, bromcom,
    sims pay, tucasi, eduspot, pay360, way2pay, easy payments plus, compass, qkr,
    flexischools, school bytes, sentral, kindo, school cash online, schoolcash,
    schoolcashonline, myschoolbucks, schoolpay, revtrak, venmo, paypal, zelle,
    bank transfer, internet banking, bacs, bpay, eftpos, e transfer, cheque, cash`,
};
