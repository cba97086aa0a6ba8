// React's development build captures a stack for each element, and Jest raises
// the limit to 100 frames, which slows every render.
Error.stackTraceLimit = 15;
