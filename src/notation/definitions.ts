import type { ElementType } from './elementTypes';
import type { RelationshipType } from './relationshipTypes';

export interface GuideEntry {
  definition: string;
  example: string;
}

export const ELEMENT_GUIDE: Record<ElementType, GuideEntry> = {
  Resource: {
    definition:
      'Something the organisation owns or controls and can put to work, such as people, money or data.',
    example: 'A fleet of delivery vans',
  },
  Capability: {
    definition: 'Something the organisation is able to do, regardless of who does it or how.',
    example: 'Fraud detection',
  },
  ValueStream: {
    definition:
      'The stages that lead, end to end, to a result that a customer or stakeholder values.',
    example: 'Prospect to customer',
  },
  CourseOfAction: {
    definition: 'A chosen approach for using capabilities and resources to reach a goal.',
    example: 'Sell direct online',
  },
  BusinessActor: {
    definition: 'A person, team or organisation that can do work.',
    example: 'The finance department',
  },
  BusinessRole: {
    definition: 'A responsibility that an actor takes on, whoever holds it today.',
    example: 'Claims handler',
  },
  BusinessCollaboration: {
    definition: 'Two or more actors or roles that work together as one unit.',
    example: 'The credit committee',
  },
  BusinessInterface: {
    definition: 'A channel through which a business service is offered.',
    example: 'The service desk phone line',
  },
  BusinessProcess: {
    definition: 'A sequence of business steps that produces a specific result.',
    example: 'Handle order',
  },
  BusinessFunction: {
    definition: 'Business work grouped by the skills or resources it needs, not by its order.',
    example: 'Accounting',
  },
  BusinessInteraction: {
    definition: 'Work that two or more actors or roles can only do together.',
    example: 'Negotiate contract',
  },
  BusinessEvent: {
    definition: 'Something that happens in the business and starts or interrupts work.',
    example: 'Order placed',
  },
  BusinessService: {
    definition: 'What the business offers to others, seen from the outside.',
    example: 'Online ordering',
  },
  BusinessObject: {
    definition: 'A concept that the business keeps information about.',
    example: 'Invoice',
  },
  Contract: {
    definition: 'An agreement that sets out the rights and duties of a provider and a customer.',
    example: 'Service level agreement',
  },
  Representation: {
    definition: 'The form in which people see or hear a business object.',
    example: 'A printed policy document',
  },
  Product: {
    definition: 'A bundle of services and objects, offered as a whole under a contract.',
    example: 'Travel insurance',
  },
  ApplicationComponent: {
    definition:
      'A piece of software that can be deployed and replaced on its own, such as a CRM or a billing engine.',
    example: 'Web shop',
  },
  ApplicationCollaboration: {
    definition: 'Two or more components that work together as one unit.',
    example: 'Checkout suite',
  },
  ApplicationInterface: {
    definition: 'The point where people or other software reach an application service.',
    example: 'Orders REST API',
  },
  ApplicationFunction: {
    definition: 'Something a component does internally, grouped by purpose.',
    example: 'Price calculation',
  },
  ApplicationInteraction: {
    definition: 'Behaviour that two or more components can only perform together.',
    example: 'Synchronise stock levels',
  },
  ApplicationProcess: {
    definition: 'A sequence of automated steps that produces a specific result.',
    example: 'Nightly billing run',
  },
  ApplicationEvent: {
    definition: 'Something that happens in software and starts or interrupts behaviour.',
    example: 'Payment confirmed',
  },
  ApplicationService: {
    definition:
      'What an application offers to its users or to other software, seen from the outside.',
    example: 'Invoicing',
  },
  DataObject: {
    definition: 'Data that is structured for software to process.',
    example: 'Customer record',
  },
  Node: {
    definition: 'A computing or physical platform that hosts or runs other things.',
    example: 'Cloud cluster',
  },
  Device: {
    definition: 'A piece of IT hardware that stores or runs software.',
    example: 'Rack server',
  },
  SystemSoftware: {
    definition:
      'Software that provides the environment in which other software runs or data is kept.',
    example: 'PostgreSQL',
  },
  TechnologyCollaboration: {
    definition: 'Two or more nodes that work together as one unit.',
    example: 'Failover pair',
  },
  TechnologyInterface: {
    definition: 'The point where a technology service can be reached.',
    example: 'SFTP endpoint',
  },
  Path: {
    definition: 'A logical link along which nodes exchange data, energy or material.',
    example: 'VPN tunnel',
  },
  CommunicationNetwork: {
    definition: 'The infrastructure that carries data between devices and systems.',
    example: 'Office Wi-Fi',
  },
  TechnologyFunction: {
    definition: 'Something a node does internally, grouped by purpose.',
    example: 'Load balancing',
  },
  TechnologyProcess: {
    definition: 'A sequence of technical steps that produces a specific result.',
    example: 'Restore from backup',
  },
  TechnologyInteraction: {
    definition: 'Behaviour that two or more nodes can only perform together.',
    example: 'Database replication',
  },
  TechnologyEvent: {
    definition: 'Something that happens in the infrastructure and starts or interrupts behaviour.',
    example: 'Disk full',
  },
  TechnologyService: {
    definition: 'What the infrastructure offers to applications, seen from the outside.',
    example: 'File storage',
  },
  Artifact: {
    definition: 'A file or other piece of data that is built, deployed or stored.',
    example: 'A container image',
  },
  Equipment: {
    definition: 'A machine or tool that makes, moves or changes materials.',
    example: 'Packing robot',
  },
  Facility: {
    definition: 'A building or site that houses equipment and work.',
    example: 'Central warehouse',
  },
  DistributionNetwork: {
    definition: 'The infrastructure that carries materials or energy.',
    example: 'Rail freight network',
  },
  Material: {
    definition: 'Physical matter or energy that is used or produced.',
    example: 'Sheet steel',
  },
  Stakeholder: {
    definition: 'A person or group with an interest in the outcome of the architecture.',
    example: 'The board',
  },
  Driver: {
    definition: 'A condition, inside or outside, that pushes the organisation to change.',
    example: 'Rising delivery costs',
  },
  Assessment: {
    definition: 'What an analysis found about a driver.',
    example: 'One order in five arrives late',
  },
  Goal: { definition: 'A state that the organisation wants to reach.', example: 'Deliver faster' },
  Outcome: {
    definition: 'A concrete, measurable end result.',
    example: '95% of orders arrive the next day',
  },
  Principle: {
    definition: 'A general rule that every solution should follow.',
    example: 'Store data only once',
  },
  Requirement: {
    definition: 'Something that a specific solution must do or be.',
    example: 'Show live stock levels',
  },
  Constraint: {
    definition: 'A limit on how a goal may be reached.',
    example: 'Data must stay in the EU',
  },
  Meaning: {
    definition: 'What a concept signifies to people in a given context.',
    example: 'A signature means consent',
  },
  Value: {
    definition: 'The benefit or worth of something to a stakeholder.',
    example: 'Peace of mind',
  },
  WorkPackage: {
    definition: 'A piece of work with a result, a deadline and a budget.',
    example: 'Migrate billing',
  },
  Deliverable: {
    definition: 'A defined result of a work package.',
    example: 'Tested billing release',
  },
  ImplementationEvent: {
    definition: 'A moment that matters in a project or migration.',
    example: 'Go-live',
  },
  Plateau: {
    definition: 'A stable state of the architecture that lasts for some time.',
    example: 'Target architecture',
  },
  Gap: {
    definition: 'The difference between two plateaus.',
    example: 'No self-service portal yet',
  },
  Location: {
    definition: 'A place where things are or where work happens.',
    example: 'Head office',
  },
  Grouping: {
    definition: 'A set of concepts that belong together for some reason.',
    example: 'Customer domain',
  },
  AndJunction: {
    definition: 'Joins or splits relationships of one type, where all branches apply.',
    example: 'Ship once paid and packed',
  },
  OrJunction: {
    definition: 'Joins or splits relationships of one type, where at least one branch applies.',
    example: 'Accept or reject the claim',
  },
};

export const RELATIONSHIP_GUIDE: Record<RelationshipType, GuideEntry> = {
  composition: {
    definition: 'The target is a part of the source and does not exist without it.',
    example: 'A web shop is composed of a basket module',
  },
  aggregation: {
    definition: 'The source groups the target, which also exists on its own.',
    example: 'A product aggregates its services',
  },
  assignment: {
    definition: 'The source performs, fills or hosts the target.',
    example: 'A clerk is assigned to Handle order',
  },
  realization: {
    definition: 'The source makes the more abstract target real.',
    example: 'Billing realizes Invoicing',
  },
  serving: {
    definition: 'The source provides something that the target uses.',
    example: 'Invoicing serves Ship order',
  },
  access: {
    definition: 'The source reads or writes the target, which is data or another passive object.',
    example: 'The web shop writes Order',
  },
  influence: {
    definition: 'The source helps or hinders a motivation element.',
    example: 'Automation influences Lower costs',
  },
  triggering: {
    definition: 'The source causes the target, or comes before it in time.',
    example: 'Order placed triggers Handle order',
  },
  flow: {
    definition: 'Information, goods or money pass from the source to the target.',
    example: 'Orders flow from the web shop to Billing',
  },
  specialization: {
    definition: 'The source is a particular kind of the target.',
    example: 'Express order specializes Order',
  },
  association: {
    definition: 'The two are related in a way that no other type describes.',
    example: 'A contract is associated with a customer',
  },
};

/** What each relationship may connect, in the user's words. `relationshipTable.ts` decides each pair. */
export const RELATIONSHIP_RULE_SUMMARIES: Record<RelationshipType, string> = {
  composition:
    'Always allowed between two elements of the same type. A component, node or actor can also be composed of its interfaces, a product of its services, and a grouping, location or plateau of elements of other types.',
  aggregation:
    'Always allowed between two elements of the same type. A collaboration can also aggregate its members, a product its services, and a grouping, location or plateau elements of other types.',
  assignment:
    'From who or what is responsible to what it does, fills or hosts: an actor to a role, a role or component to its behaviour, an interface to a service, a node to an artifact.',
  realization:
    'From the more concrete element to the more abstract one: behaviour to its service, a lower layer to a higher one, and almost any element to a requirement or goal.',
  serving:
    'From the provider to the user. Both ends act or are behaviour, in the same layer or in different ones. Objects and motivation elements neither serve nor are served.',
  access:
    'From behaviour, or whatever performs it, to an object such as a business object, data object or artifact. It starts there also when the arrow shows reading.',
  influence:
    'From almost any element to a motivation element, such as a driver, goal or requirement.',
  triggering:
    'From behaviour to the behaviour that follows it, or between those who perform it. Also between work packages, implementation events and plateaus. Never to or from an object.',
  flow: 'Between behaviour, or between those who perform it. What flows is the name of the relationship, not one of its ends.',
  specialization:
    'Between two elements of the same type. A contract and a business object count as one type, as do a constraint and a requirement.',
  association: 'Allowed between any two elements, and between an element and a relationship.',
};
