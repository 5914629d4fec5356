const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const RULES = {
    // Android 9 to 11. The flag holds only for a direct transfer.
    'xml-v28/backup_rules.xml': `<full-backup-content>
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer"/>
</full-backup-content>`,
    // Before Android 9 a transfer can't be told from a cloud backup.
    'xml/backup_rules.xml': `<full-backup-content>
${DOMAINS.map((domain) => `    <exclude domain="${domain}" path="."/>`).join('\n')}
</full-backup-content>`,
    // Android 12 and later.
    'xml/data_extraction_rules.xml': `<data-extraction-rules>
    <cloud-backup>
${DOMAINS.map((domain) => `        <exclude domain="${domain}" path="."/>`).join('\n')}
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="."/>
    </device-transfer>
</data-extraction-rules>`,
};

/** Keeps notes out of Google's backups, and lets a direct transfer to a new phone carry them. */
module.exports = function withBackupRules(appConfig) {
    const named = withAndroidManifest(appConfig, (config) => {
        Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
            'android:fullBackupContent': '@xml/backup_rules',
            'android:dataExtractionRules': '@xml/data_extraction_rules',
        });
        return config;
    });
    return withDangerousMod(named, [
        'android',
        async (config) => {
            for (const [name, rules] of Object.entries(RULES)) {
                const file = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res', name);
                await mkdir(path.dirname(file), { recursive: true });
                await writeFile(file, `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`);
            }
            return config;
        },
    ]);
};
