import { getPresentParticiple } from './inflection';
import { createPhraseSet, splitPhrases } from './phraseTable';

/** Verbs that start the name of a goal. */
const GOAL_PHRASES = `achieve, automate, avoid, become, boost, comply, consolidate, cut, decrease, double,
  eliminate, enhance, ensure, expand, grow, halve, improve, increase, lower, maximise, minimise, modernise,
  optimise, prevent, reduce, retain, shorten, simplify, speed up, standardise, stay, streamline`;

/** Verbs for work. They name no relationship type, and can start the name of a process. */
export const ACTION_PHRASES = `accept, administer, admit, analyse, analyze, answer, apply for, approve, archive,
  assemble, assess, assign, allocate, refund, audit, authenticate, authorise, bill, book, borrow, browse, build, buy, calculate, cancel,
  capture, charge, check, check in, check out, choose, clean, close, collect, complete, configure, confirm,
  control, coordinate, decide, define, deploy, design, develop, diagnose, dispatch, dispense, display, draft,
  edit, enrol, enroll, enter, evaluate, examine, file, fill in, fill out, find, fix, hire, inspect, install,
  interview, investigate, invoice, issue, load, make, measure, migrate, monitor, negotiate, onboard, open,
  operate, order, oversee, pack, pay, pay for, pay out, pick, pick up, place, plan, prepare, prescribe, print,
  process, protect, purchase, qualify, raise, reconcile, recruit, register, reject, release, renew, repair,
  replace, report, request, reserve, resolve, retire, return, review, scan, schedule, score, screen, search,
  secure, see, select, sell, settle, ship, show, sign, sign up, sort, supervise, take, teach, test, track,
  train, treat, triage, unload, validate, verify, visit, watch, weigh`;

/** Verbs that name a relationship type, and can also start the name of a process. */
const RELATIONSHIP_PHRASES = `access, add, create, delete, deliver, do, download, export, generate, get,
  give, handle, hold, import, keep, log, look up, maintain, manage, notify, perform, post, produce, provide,
  publish, read, receive, record, remove, run, save, send, set up, share, store, submit, transfer, update,
  upload, view, write`;

export const GOAL_VERBS = createPhraseSet(GOAL_PHRASES);

const ACTIVITY_PHRASES = `${GOAL_PHRASES}, ${ACTION_PHRASES}, ${RELATIONSHIP_PHRASES}`;

/** A verb that starts the name of a process, a goal or a work package. */
export const ACTIVITY_VERBS = createPhraseSet(ACTIVITY_PHRASES);

/** "handling", as in "for handling complaints". */
export const ACTIVITY_GERUNDS = createPhraseSet(
  splitPhrases(ACTIVITY_PHRASES)
    .map((phrase) => phrase.replace(/^\w+/, getPresentParticiple))
    .join(','),
);
