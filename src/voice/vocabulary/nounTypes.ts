import type { ElementType } from '../../notation/elementTypes';
import type { Tokens } from '../token';
import { addPlurals } from './inflection';
import { PhraseTable } from './phraseTable';
import { TYPE_WORDS } from './typeWords';

type Types = readonly ElementType[];

export const ACTOR_TYPES: Types = ['BusinessActor', 'BusinessRole', 'Stakeholder'];
export const APPLICATION_TYPES: Types = ['ApplicationComponent', 'SystemSoftware'];
export const DATA_TYPES: Types = ['DataObject', 'BusinessObject'];
export const PROCESS_TYPES: Types = ['BusinessProcess', 'ApplicationProcess', 'Capability', 'Goal'];
export const HOST_TYPES: Types = ['Node', 'SystemSoftware'];
export const DATA_STORE_TYPES: Types = ['SystemSoftware', 'DataObject', 'Node'];
const LOCATION_TYPES: Types = ['Location', 'Facility', 'Node'];
const FACILITY_TYPES: Types = ['Facility', 'Location', 'Node', 'BusinessActor'];

/** The likely types of a name by its last word, the most likely first. */
const TYPES_BY_NOUN: [nouns: string, types: Types][] = [
  [
    `customer, client, user, consumer, citizen, resident, patient, student, pupil, teacher, lecturer, parent,
    employee, staff, people, person, worker, member, guest, visitor, passenger, traveller, traveler, tenant,
    landlord, supplier, vendor, partner, carrier, courier, buyer, seller, shopper, subscriber, applicant,
    candidate, manager, director, officer, clerk, agent, analyst, architect, engineer, developer, designer,
    administrator, admin, operator, technician, mechanic, nurse, doctor, physician, surgeon, pharmacist,
    clinician, gp, receptionist, accountant, auditor, lawyer, adviser, advisor, consultant, specialist,
    representative, rep, assistant, supervisor, owner, planner, dispatcher, picker, cashier, teller, trader,
    underwriter, adjuster, assessor, handler, inspector, editor, author, journalist, reader, viewer, player,
    researcher, scientist, farmer, pilot, crew, chef, waiter, volunteer, donor, recruiter, contractor,
    coordinator, librarian, policyholder, holder, borrower, investor, merchant, retailer, dealer, insurer,
    manufacturer, distributor, wholesaler, team, department, unit, group, division, company, organisation,
    agency, authority, council, committee, bank, ministry, government, municipality, university, school, desk,
    helpdesk, back office, front office, call centre, call center, contact centre, contact center, party, salesperson`,
    ACTOR_TYPES,
  ],
  ['driver', [...ACTOR_TYPES, 'Driver']],
  ['broker, provider, controller', ['BusinessActor', 'ApplicationComponent']],
  [
    'ceo, cfo, cio, cto, coo, ciso, board, shareholder, regulator, union, sponsor',
    ['Stakeholder', 'BusinessActor'],
  ],
  [
    `finance, sale, marketing, hr, legal, procurement, purchasing, operation, logistic, support, accounting,
    it, treasury, tax, audit, engineering, production, manufacturing, research, security, human resource, quality`,
    ['BusinessActor', 'BusinessFunction', 'ApplicationComponent'],
  ],
  [
    `app, system, portal, platform, tool, engine, module, suite, software, solution, website, site, shop,
    webshop, web store, online store, storefront, gateway, hub, dashboard, frontend, backend, intranet, wiki,
    chatbot, bot, crm, erp, cms, dms, wms, tms, lms, mes, pim, pos, ehr, emr, lims, pacs, gis, hris, scada,
    point of sale, ledger, scheduler, calculator, configurator, tracker, adapter, connector, monolith,
    pipeline, job, spreadsheet, payroll, billing, checkout, cart, marketplace, processor, console, layer,
    payment provider, identity provider, web client, microservice, component, api gateway, ui, package`,
    APPLICATION_TYPES,
  ],
  ['application', ['ApplicationComponent', 'BusinessObject']],
  ['catalogue, catalog, registry, archive, directory', ['ApplicationComponent', 'DataObject']],
  [
    'database, db, data store, datastore, cache, repository, storage, bucket, index',
    DATA_STORE_TYPES,
  ],
  ['data warehouse, data lake, lakehouse, data mart, dwh', APPLICATION_TYPES],
  ['queue, bus, esb, message broker, middleware, proxy, runtime, cdn', ['SystemSoftware', 'Node']],
  [
    'server, cluster, cloud, vm, virtual machine, container, instance, host, mainframe, infrastructure, environment',
    HOST_TYPES,
  ],
  [
    `device, scanner, sensor, tablet, phone, smartphone, computer, pc, workstation, terminal, kiosk, till,
    printer, camera, meter, plc, atm, switch, card reader, cash register, handheld`,
    ['Device', 'Equipment'],
  ],
  [
    'machine, robot, conveyor, truck, van, forklift, crane, turbine, pump, drone, assembly line, production line',
    ['Equipment', 'Device'],
  ],
  [
    'warehouse, plant, depot, store, branch, office, hospital, clinic, lab, centre, center, factory',
    FACILITY_TYPES,
  ],
  [
    `region, headquarter, campus, london, amsterdam, frankfurt, paris, berlin, dublin, madrid, rotterdam,
    manchester, new york, singapore, sydney, europe, germany, france, netherland, ireland`,
    LOCATION_TYPES,
  ],
  ['wan, vpn, wifi, internet', ['CommunicationNetwork']],
  [
    `data, information, record, order, invoice, payment, transaction, claim, policy, quote, booking, account,
    reservation, appointment, ticket, request, report, document, form, detail, profile, history, result,
    reading, measurement, message, notification, email, alert, log, image, photo, video, article, content,
    price, stock, inventory, level, product, item, shipment, parcel, delivery, schedule, timetable, roster,
    plan, prescription, grade, payslip, salary, timesheet, receipt, statement, bill, refund, return, loan,
    mortgage, permit, licence, license, case, complaint, incident, lead, contact, address, list, note,
    budget, forecast, certificate, subscription, session, metric, review, fare, route, position, expense`,
    DATA_TYPES,
  ],
  [
    'management, planning, development, analytic, detection, control, administration, reporting',
    ['Capability', 'BusinessFunction', 'BusinessProcess', 'ApplicationComponent'],
  ],
  [
    `handling, processing, onboarding, fulfilment, fulfillment, intake, approval, registration, procedure,
    invoicing, shipping, picking, packing, triage, inspection, recruitment, enrolment, enrollment, maintenance,
    underwriting, scheduling, assessment, order to cash, procure to pay, check, admission, discharge`,
    ['BusinessProcess', 'BusinessFunction', 'Capability', 'ApplicationComponent'],
  ],
  [
    'competition, regulation, legislation, gdpr, compliance, pressure, cost, satisfaction, demand, shortage, churn, risk, sustainability, growth, revenue, expectation',
    ['Driver', 'Goal'],
  ],
  ['migration, rollout, upgrade', ['WorkPackage']],
];

const TYPES_BY_PRODUCT: [names: string, types: Types][] = [
  [
    `sap, salesforce, workday, servicenow, jira, confluence, slack, teams, outlook, excel, sharepoint, zendesk,
    hubspot, mailchimp, shopify, magento, stripe, paypal, adyen, twilio, sendgrid, netsuite, dynamics, xero,
    quickbooks, sage, tableau, power bi, looker, moodle, blackboard, epic, cerner, guidewire, wordpress, drupal,
    github, gitlab, jenkins, okta, auth0, keycloak, docusign, zoom, office 365, microsoft 365, mulesoft, splunk,
    datadog, grafana, ariba, concur, coupa, successfactors, siebel, peoplesoft, exchange, maximo, topdesk`,
    APPLICATION_TYPES,
  ],
  [
    `postgres, postgresql, mysql, mariadb, oracle, sql server, mongodb, mongo, redis, cassandra, dynamodb, db2,
    elasticsearch, snowflake, bigquery, redshift, databricks, s3`,
    DATA_STORE_TYPES,
  ],
  [
    'linux, windows, ubuntu, red hat, android, ios, docker, tomcat, nginx, kafka, rabbitmq, vmware, active directory',
    ['SystemSoftware', 'Node'],
  ],
  ['aws, azure, gcp, kubernetes, openshift, heroku, ec2', HOST_TYPES],
];

const NOUN_TYPES = new PhraseTable(
  TYPES_BY_NOUN.map(([nouns, types]) => [addPlurals(nouns), types]),
);

export const PRODUCT_TYPES = new PhraseTable(TYPES_BY_PRODUCT);

/** The types that the last word of a noun phrase suggests, or undefined when the tables lack it. */
export function findNounTypes(tokens: Tokens, endIndex = tokens.length): Types | undefined {
  const product = PRODUCT_TYPES.matchBefore(tokens, endIndex);
  const noun = NOUN_TYPES.matchBefore(tokens, endIndex);
  if (product && product.length > (noun?.length ?? 0)) return product.value;
  return noun?.value ?? TYPE_WORDS.matchBefore(tokens, endIndex)?.value.types;
}
