import { createRoadmapModel } from '../roadmapModel';
import type { AppDriver } from './appDriver';
import { openModel } from './editorDriver';
import { expandPanel, openViewDetails, waitForPanel } from './panelDriver';

/** Opens the roadmap model with its first view's details, coloured by `propertyName`. */
export async function openHeatMap(app: AppDriver, propertyName: string): Promise<void> {
  await openModel(app, createRoadmapModel());
  await openViewDetails(app, 'Main view');
  await expandPanel(app, 'Main view');
  await app.tapLabel('Colour by: Layer');
  await app.tapLabel(propertyName);
}

export async function openGapPanel(app: AppDriver): Promise<void> {
  await app.tapLabel(/Canvas menu$/);
  await app.tapLabel('Baseline and target');
  await waitForPanel(app, 'Baseline and target');
}
