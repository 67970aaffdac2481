export interface VestModel {
  /** The Model Number String of the Device Information service. */
  name: string;
  category: 'everyday' | 'height';
}

export const VEST_MODELS = [
  {name: 'Everyday', category: 'everyday'},
  {name: 'Everyday Light', category: 'everyday'},
  {name: 'Height Pro', category: 'height'},
] as const satisfies readonly VestModel[];

/** A model that VEST_MODELS does not list is treated as an everyday model. */
export function isHeightModel(modelName: string): boolean {
  return VEST_MODELS.some(
    model => model.name === modelName && model.category === 'height',
  );
}
