import { addPlurals } from './inflection';
import { combinePhrases, createPhraseSet, PhraseTable, splitPhrases } from './phraseTable';

/** How a word is written when the recognizer delivers a name in lower case. */
export const PROPER_SPELLINGS = new PhraseTable(
  splitPhrases(
    `AI, API, ATM, AWS, B2B, B2C, BI, CDN, CEO, CFO, CIO, CISO, CMS, COO, CRM, CSV, CTO, DB, DMS, DNS,
    DWH, ECM, EDI, EHR, EMR, GIS, HRIS, LIMS, LMS, MES, PACS, PLC, PLM, SCADA, SIEM, ERP, ESB, ETL, EU, GDPR, GPS, HQ, HR, HTTP, IAM, IBM, VIP, ID, IoT, iOS, iPad, IT, KPI, KYC,
    LAN, LDAP, MVP, PDF, PIM, POS, QA, R&D, SaaS, SAP, SLA, SMS, SQL, SSO, TMS, UI, UK, USA, VM, VPN,
    WAN, WMS, XML, MySQL, PostgreSQL, MongoDB, SharePoint, ServiceNow, GitHub,
    GitLab, HubSpot, MuleSoft, NetSuite, PayPal, RabbitMQ, WordPress, DynamoDB, BigQuery`,
  ).map((spelling) => [spelling, spelling]),
);

/** Names that hold a function word, at which they are never divided. */
export const FIXED_COMPOUNDS = createPhraseSet(
  `research and development, profit and loss, mergers and acquisitions, terms and conditions,
  health and safety, identity and access, pick and pack, track and trace, click and collect,
  learning and development, food and beverage, supply and demand, backup and restore,
  backup and recovery, oil and gas, order to cash, procure to pay, purchase to pay, hire to retire,
  record to report, quote to cash, time to market, single sign on, sign on, point of sale, check in desk,
  check in kiosk, check in app, check in system, check in process, sign up, on premise, on prem, on premises, in house,
  end to end, add on, pay as you go`,
);

/** Names that start with a type word: "app event store" is not an application event. */
export const TYPE_WORD_COMPOUNDS = createPhraseSet(
  `${combinePhrases('event', 'store, bus, hub, broker, log, manager')},
  ${combinePhrases('service', 'desk, bus, registry, catalog, catalogue, mesh, portal, manager')},
  ${combinePhrases('process, interface', 'engine, manager')}`,
);

/** A word that continues the name before it. */
export const HEAD_NOUNS = createPhraseSet(
  `${addPlurals(
    `admin, administration, administrator, advisor, agent, analysis, analyst, api, app, application,
    approval, architect, assistant, backend, back end, balancer, base, board, bucket, bus, cache,
    cart, catalog, catalogue, center, centre, chain, channel, clerk, cloud, cluster, company, component,
    confirmation, control, cost, dashboard, database, delivery, department, design, desk, detail, detection,
    development, device, director, document, engine, engineer, entry, event, experience, file, form,
    frontend, front end, fulfilment, fulfillment, function, gateway, handler, handling, history, holder,
    hub, instance, intake, interface, item, lake, layer, lead, leader, level, line, list, log, machine,
    management, manager, master, microservice, module, network, note, office, officer, onboarding,
    operator, owner, pipeline, plan, planning, platform, portal, process, processing, profile, provider,
    queue, record, registration, registry, rep, report, representative, request, result, satisfaction,
    server, service, shop, site, specialist, store, suite, system, team, terminal, tool, tracking, unit,
    warehouse, website, worker`,
  )}, analytics, data, information, resources, software, staff, online, received, placed, approved,
  rejected, shipped, paid, sent, completed, one, two, three, four, five`,
);

/** A word that the name after it continues. */
export const MODIFIERS = createPhraseSet(
  `amazon, apache, azure, back, business, central, chief, cloud, core, corporate, credit, data, digital,
  external, front, general, global, google, head, human, internal, junior, key, legacy, local, main, master,
  microsoft, mobile, new, old, online, premium, primary, private, public, purchase, sales, secondary, senior,
  shared, shopping, supply, third, web`,
);

export const LINKING_WORDS = createPhraseSet(
  'a, an, the, of, to, for, in, on, by, with, from, and',
);

/** Ends the name of an activity: "Check in". */
export const PARTICLES = createPhraseSet('in, on, over');

/** The last word of something that people say they have or need, and that is never an element. */
export const NON_ELEMENT_NOUNS = createPhraseSet(
  `${addPlurals(
    `problem, question, idea, meeting, thing, lot, bit, way, look, break, moment, minute, hour, day, week,
    month, year, time, reason, point, chance, doubt, feeling, mess, kind, sort, couple, rest, other, front, top, side, half,
    morning, evening, night, future, end, example, picture, diagram, view, canvas, workshop, deadline,
    relationship, link, connection`,
  )}, lunch, coffee, tea, weather, stuff, help, trouble, work, sense, fun, part, instead, most, more, less, much, enough, same,
  good, bad, slow, fast, old, fine, wrong, important, needed, down, sure, ready, next,
  new, big, small, large, great, nice, late, clear, unclear, simple, complex, complicated, difficult, easy, hard,
  expensive, cheap, outdated, broken, missing, unknown, different, critical, busy, obvious`,
);

/** The properties that "the owner of CRM is …" can state without a command. */
export const PROPERTY_NAMES = `owner, business owner, status, lifecycle, vendor, supplier, version, cost,
  criticality, priority, maturity, end of life`;
