/**
 * Named year groups and stages, as an inclusive range of levels. A level is the
 * number of a year or grade; the year before 1 is 0.
 */
export const NAMED_LEVELS: [phrases: string, first: number, last: number][] = [
  [
    `nursery, pre k, prek, pre kindergarten, preschool, pre school, elc, jk, tk,
    junior kindergarten, junior infants, junior infant, fs1, meithrin`,
    -1,
    -1,
  ],
  [
    `reception, rec, year r, kindergarten, kindergarteners, kindergartners, kinder,
    kindy, k, sk, senior kindergarten, senior infants, senior infant, prep, preps,
    foundation, pre primary, pp, new entrants, fs2, derbyn`,
    0,
    0,
  ],
  [
    `eyfs, early years, foundation stage, junior and senior infants,
    junior & senior infants, junior and senior infant`,
    -1,
    0,
  ],
  ['infants, infant classes, foundation phase', -1, 2],
  ['early stage 1', 0, 0],
  ['ks1, key stage 1, key stage one, stage 1', 1, 2],
  ['ks2, key stage 2, key stage two', 3, 6],
  ['lks2, lower ks2, lower key stage 2, stage 2', 3, 4],
  ['uks2, upper ks2, upper key stage 2, stage 3', 5, 6],
  ['ks3, key stage 3, key stage three', 7, 9],
  ['ks4, key stage 4, key stage four', 10, 11],
  ['ks5, key stage 5, sixth form, 6th form, sixth formers, post 16', 12, 13],
  ['transition year, ty', 10, 10],
  ['stage 4', 7, 8],
  ['stage 5', 9, 10],
  ['freshmen', 9, 9],
  ['sophomores', 10, 10],
];

/** First to twelfth. */
export const ORDINAL_NAMES = `first second third fourth fifth sixth seventh
  eighth ninth tenth eleventh twelfth`.split(/\s+/);

export const AUDIENCES = {
  /** Precedes a level: "Year 4". */
  levelPrefix: `year, years, yr, yrs, y, grade, grades, gr, p, primary, s`,
  /** Follows an ordinal level: "4th grade". */
  levelSuffix: `grade, grades, grader, graders, class, classes, year, years`,
  roomPrefix: `room, rooms, rm, division, divisions, div, class, classes`,
  classWord: `class, classes, dosbarth, homeroom`,
  honorific: `mr, mrs, ms, miss, mx, dr, mme, madame, whaea, matua`,
  wholeSchool: `whole school, all years, all year groups, all classes, all grades,
    every class, every year group, school wide, schoolwide, all school`,
  /** Everyone in the audience that is already being addressed. */
  everyone: `everyone, everybody, all welcome, all children, all pupils,
    all students, all families, all parents, every child`,
  /** Words that schools commonly name classes after. */
  commonClassName: `acorn, acorns, ash, beech, birch, cedar, cherry, chestnut,
    elm, hawthorn, hazel, holly, juniper, larch, maple, oak, pine, rowan,
    sycamore, willow, badgers, bumblebees, butterflies, caterpillars, dolphins,
    doves, dragonflies, ducklings, eagles, falcons, foxes, hares, hawks,
    hedgehogs, herons, kestrels, kingfishers, kites, ladybirds, lions, moles,
    ospreys, otters, owls, pandas, penguins, puffins, rabbits, ravens, robins,
    seals, sparrows, squirrels, starlings, swallows, swans, swifts, tigers,
    woodpeckers, wrens`,
  schoolType: `school, primary, junior, juniors, infant, infants, academy, college,
    high, grammar, secondary, elementary, middle, intermediate, nursery, preschool,
    community, public, national, ns, ps, sch, inf, ysgol, scoil, ce, cofe, rc`,
};
