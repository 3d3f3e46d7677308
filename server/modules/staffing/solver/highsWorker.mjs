// Plain JavaScript, so that the same file runs as a worker in development, in tests and in the build.
import {parentPort} from 'node:worker_threads';
import loadHighs from 'highs';

const highs = await loadHighs();

parentPort.on('message', ({model, options}) => {
  const {Status, Columns} = highs.solve(model, options);
  parentPort.postMessage({
    isOptimal: Status === 'Optimal',
    chosenNames: Object.keys(Columns).filter(
      name => Columns[name].Primal > 0.5,
    ),
  });
});
