// The audio library catches this and carries on without worklets.
throw new Error('The phone engine is built without worklets.');
