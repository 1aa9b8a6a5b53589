import type { Effort } from './types';

export interface PresetDinner {
  name: string;
  effort: Effort;
}

export const PRESET_DINNERS: readonly PresetDinner[] = [
  { name: 'Tacos', effort: 'quick' },
  { name: 'Pizza', effort: 'medium' },
  { name: 'Burgers', effort: 'quick' },
  { name: 'Curry', effort: 'medium' },
  { name: 'Spaghetti', effort: 'quick' },
  { name: 'Stir-fry', effort: 'quick' },
  { name: 'Chili', effort: 'medium' },
  { name: 'Big salad', effort: 'quick' },
  { name: 'Roast chicken', effort: 'involved' },
  { name: 'Noodles', effort: 'quick' },
  { name: 'Salmon', effort: 'quick' },
  { name: 'Mac and cheese', effort: 'medium' },
  { name: 'Soup', effort: 'medium' },
  { name: 'Omelettes', effort: 'quick' },
  { name: 'Burritos', effort: 'medium' },
  { name: 'Steak', effort: 'medium' },
  { name: 'Fried rice', effort: 'quick' },
  { name: 'Baked potatoes', effort: 'medium' },
  { name: 'Dumplings', effort: 'involved' },
  { name: 'Sandwiches', effort: 'quick' },
  { name: 'Lasagna', effort: 'involved' },
  { name: 'Sausages', effort: 'quick' },
  { name: 'Fish and chips', effort: 'medium' },
  { name: 'Risotto', effort: 'medium' },
  { name: 'Stew', effort: 'involved' },
  { name: 'Quesadillas', effort: 'quick' },
  { name: 'Meatballs', effort: 'medium' },
  { name: 'Pancakes', effort: 'quick' },
  { name: 'Falafel', effort: 'medium' },
  { name: 'Shepherd’s pie', effort: 'involved' },
];
