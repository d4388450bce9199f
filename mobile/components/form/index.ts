export * from './ChoiceField';
export * from './DateField';
export * from './Field';
export * from './FormPage';
export * from './MemberField';
export * from './PlaceField';
export * from './PropertySheet';
export * from './TextField';
