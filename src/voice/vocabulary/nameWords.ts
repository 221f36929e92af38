import { combinePhrases, createPhraseSet, PhraseTable, splitPhrases } from './phraseTable';

/** How a word is written when the recognizer delivers a name in lower case. */
export const PROPER_SPELLINGS = new PhraseTable(
  splitPhrases(
    `AI, API, ATM, AWS, B2B, B2C, BI, CDN, CEO, CFO, CIO, CISO, CMS, COO, CRM, CSV, CTO, DB, DMS, DNS,
    DWH, EDI, ERP, ESB, ETL, EU, GDPR, GPS, HQ, HR, HTTP, IAM, IBM, VIP, ID, IoT, iOS, iPad, IT, KPI, KYC,
    LAN, LDAP, MVP, PDF, PIM, POS, QA, R&D, SaaS, SAP, SLA, SMS, SQL, SSO, TMS, UI, UK, USA, VM, VPN,
    WAN, WMS, XML, MySQL, PostgreSQL, MongoDB, SharePoint, ServiceNow, GitHub`,
  ).map((spelling) => [spelling, spelling]),
);

/** Names in which "and" never separates list items. */
export const FIXED_PAIRS = createPhraseSet(
  `research and development, profit and loss, mergers and acquisitions, terms and conditions,
  health and safety, identity and access, pick and pack, track and trace, click and collect,
  learning and development, food and beverage, supply and demand, backup and restore,
  backup and recovery, oil and gas`,
);

/** Names that start with a type word: "app event store" is not an application event. */
export const TYPE_WORD_COMPOUNDS = createPhraseSet(
  `${combinePhrases('event', 'store, bus, hub, broker, log, manager')},
  ${combinePhrases('service', 'desk, bus, registry, catalog, catalogue, mesh, portal, manager')},
  ${combinePhrases('process, interface', 'engine, manager')}`,
);

const REMARK_OPENERS = `${combinePhrases(
  'i',
  'think, guess, am, was, do, did, can, will, should, forgot, said, hope, like, love, wonder',
)}, i'm, i've, i don't, can you, could you, hello, blah, this is, just like,
  ${combinePhrases('make, put, move', 'it, them')}`;

/** These start a remark, so even a name that is a sentence ends before them. */
export const SENTENCE_TERMINATORS = createPhraseSet(REMARK_OPENERS);

/** Any other name also ends before a clause, or a detail that the parser does not build. */
export const NAME_TERMINATORS = createPhraseSet(
  `${REMARK_OPENERS}, we, we're, he, she, they, you can, you should, because, although, since,
  ${combinePhrases('what, how, why', 'is, are, do, does, can, time')},
  but not, next to, beside, above, below, underneath, on top of,
  ${combinePhrases('to the, on the, at the, in the', 'left, right, top, bottom, middle')},
  ${combinePhrases('in', 'red, green, blue, yellow, orange, purple, grey, gray')},
  ${combinePhrases('with, with a, with the', 'description, documentation, property')}`,
);

/** Words of a sentence that the name of a thing does not hold. */
export const SENTENCE_WORDS = createPhraseSet(
  'is, are, was, were, does, should, would, could, no, not, or, me, that, this',
);

// The tables below divide a list that was spoken without commas: "web shop billing and crm".

/** A word that continues the name before it. */
export const HEAD_NOUNS = createPhraseSet(
  `admin, administration, administrator, advisor, agent, analysis, analyst, analytics, api, app,
  application, approval, architect, assistant, balancer, base, board, bus, cart, catalog, catalogue,
  center, centre, chain, channel, cluster, company, confirmation, control, costs, dashboard, data,
  database, delivery, department, design, desk, details, detection, development, director, engine, engineer, entry,
  experience, file, form, fulfilment, fulfillment, gateway, handler, handling, history, holder, hub,
  intake, item, lake, lead, leader, line, list, log, management, manager, master, module, network,
  note, office, officer, onboarding, operator, owner, plan, planning, platform, portal, processing,
  profile, provider, queue, record, registration, registry, rep, report, representative, request,
  resources, satisfaction, server, service, shop, site, specialist, staff, store, suite, system, team,
  tool, tracking, unit, worker, received, placed, approved, rejected, shipped, paid, sent, completed,
  one, two, three, four, five`,
);

/** A word that the name after it continues. */
export const MODIFIERS = createPhraseSet(
  `back, business, central, chief, cloud, core, corporate, credit, data, digital, external, front,
  general, global, head, human, internal, junior, key, legacy, local, main, master, microsoft, mobile,
  new, old, online, premium, primary, private, public, purchase, secondary, senior, shared, shopping,
  supply, third, web`,
);

export const LINKING_WORDS = createPhraseSet(
  'a, an, the, of, to, for, in, on, by, with, from, and',
);

/** A verb that starts the name of a process, a goal or a work package. */
export const ACTION_VERBS = createPhraseSet(
  `accept, analyse, analyze, approve, archive, assess, assign, book, build, calculate, cancel,
  capture, check, close, collect, confirm, create, cut, delete, deliver, deploy, design, dispatch,
  evaluate, generate, grow, handle, hire, improve, increase, inspect, issue, lower, manage, migrate,
  notify, onboard, open, pack, pay, pick, place, prepare, print, process, raise, receive, reduce,
  register, reject, remove, resolve, retire, review, schedule, select, send, settle, ship, sign,
  submit, take, test, track, train, update, validate, verify`,
);
