import { runConvert } from './runConvert';

void runConvert(process.argv.slice(2)).then((exitCode) => {
  process.exitCode = exitCode;
});
