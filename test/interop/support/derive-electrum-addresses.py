"""Reads BIP39 accounts as JSON on stdin and prints Electrum's addresses for them. No network."""

import json
import sys

from electrum import bitcoin, keystore


def derive_addresses(account):
    is_checksum_valid, _ = keystore.bip39_is_checksum_valid(account["mnemonic"])
    if not is_checksum_valid:
        raise ValueError("mnemonic has an invalid BIP39 checksum")
    seed = keystore.bip39_to_seed(account["mnemonic"], account["passphrase"])
    key_store = keystore.from_bip43_rootseed(seed, account["path"])
    # Electrum chooses the script type from the path, as its restore wizard does.
    script_type = keystore.xtype_from_derivation(account["path"]).replace("standard", "p2pkh")
    return [
        bitcoin.pubkey_to_address(script_type, key_store.derive_pubkey(chain, index).hex())
        for chain in (0, 1)
        for index in range(account["addressCount"])
    ]


json.dump([derive_addresses(account) for account in json.load(sys.stdin)], sys.stdout)
