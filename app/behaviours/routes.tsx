export type BehaviourRoutes = {
  BehaviourLibrary: undefined;
};

export const behaviourScreens = <></>;
