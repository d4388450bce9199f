// npm runs this after every install. Only an install from a git URL needs a build then, and npm
// marks that one with this variable.
import { execSync } from 'node:child_process';

if (process.env._PACOTE_NO_PREPARE_) execSync('npm run build', { stdio: 'inherit' });
